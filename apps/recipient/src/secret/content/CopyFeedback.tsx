import type { VNode } from 'preact';
import type { CopyStatus } from './use-clipboard';

const MESSAGES: Record<CopyStatus, string> = {
  idle: '',
  copied: 'Copied',
  failed: 'Your browser blocked the clipboard. Select the text and copy it yourself.',
};

/** Always rendered, because a screen reader announces changes only to an existing live region. */
export function CopyFeedback({ copyStatus }: { copyStatus: CopyStatus }): VNode {
  return (
    <p role="status" class={copyStatus === 'failed' ? 'error' : 'copy-confirmation'}>
      {MESSAGES[copyStatus]}
    </p>
  );
}
