import type { CreatedSecret } from '@ebbkey/client';
import { useState, type ReactNode } from 'react';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import type { SelectionTask } from '../messages';
import type { ReplacementResult } from '../page/replacement';
import { replaceTabSelection, type TabSelection } from '../tab-selection';
import { CreatePanel } from './create/CreatePanel';
import { LinkScreen } from './LinkScreen';
import { SessionGuard } from './SessionGuard';

const REPLACEMENT_FAILURE_DETAILS: Partial<Record<ReplacementResult, string>> = {
  changed: 'The selection changed, so your text was left as it is.',
  rejected: 'The field didn’t accept it. Check the field before you send anything.',
};

/** The window in which the user finishes a context-menu action. */
export function SelectionScreen({ initialTask }: { initialTask: SelectionTask }): ReactNode {
  const [task, setTask] = useState(initialTask);

  async function insertLink(selection: TabSelection, created: CreatedSecret): Promise<void> {
    // The link shows first, because a page that is busy or showing a dialog answers late.
    setTask({ step: 'copy', created, replacementResult: null });
    const replacementResult = await replaceTabSelection(selection, created.link);
    if (replacementResult === 'replaced') window.close();
    else setTask({ step: 'copy', created, replacementResult });
  }

  if (task.step === 'copy') {
    const detail = task.replacementResult && REPLACEMENT_FAILURE_DETAILS[task.replacementResult];
    return (
      <LinkScreen created={task.created} onDone={() => window.close()}>
        {detail && <Notice severity="warning" title="The link wasn’t inserted" detail={detail} />}
      </LinkScreen>
    );
  }

  const { selection, errorMessage } = task;
  return (
    <SessionGuard signInPrompt="Sign in to turn your selection into a link.">
      <div className="screen">
        <ScreenHeader title="Share selection" />
        <main className="panel">
          <CreatePanel
            initialText={selection.text}
            submitLabel={selection.target === null ? 'Create link' : 'Create & insert'}
            onCreated={(created) => void insertLink(selection, created)}
          >
            {errorMessage !== null && (
              <Notice
                severity="danger"
                title="No link yet. Your text is unchanged."
                detail={errorMessage}
              />
            )}
            {!selection.isExact && (
              <Notice
                severity="warning"
                title="Check the text first"
                detail="Ebbkey can’t read this part of the page exactly, so line breaks and spaces may differ. Paste the text if they do."
              />
            )}
          </CreatePanel>
        </main>
      </div>
    </SessionGuard>
  );
}
