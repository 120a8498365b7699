// Renders the real screens in a browser, to look at them without a device.
// `?account=ana` signs in as ana@example.test. `fakePush` is available in the console.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { suppressClicksAfterDrags } from './mouse';
import { createPreviewServices } from './services';

const rootElement = document.getElementById('root');
if (rootElement?.dataset.apiUrl === undefined) {
  throw new Error('index.html must have a #root element with a data-api-url attribute');
}

const accountName = new URLSearchParams(location.search).get('account') ?? undefined;
const { services, fakePush } = createPreviewServices(rootElement.dataset.apiUrl, accountName);
Object.assign(window, { fakePush });

suppressClicksAfterDrags();
createRoot(rootElement).render(<App services={services} />);
