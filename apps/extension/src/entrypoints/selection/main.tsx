import { sendWorkerMessage } from '../../messages';
import { mountPage } from '../../mount-page';
import { SelectionScreen } from '../../screens/SelectionScreen';

const task = await sendWorkerMessage('takeSelectionTask', { taskId: location.hash.slice(1) });

// A reloaded or restored window has no task.
if (task === null) window.close();
else mountPage(<SelectionScreen initialTask={task} />);
