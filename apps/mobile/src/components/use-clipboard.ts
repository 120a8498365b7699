import { useClipboard as useClipboardAction, type ClipboardAction } from '@ebbkey/client/react';
import { useServices } from '../services-context';
import { useAnnouncement } from './use-announcement';

/** The state of one Copy button. `onCopied` runs once the clipboard has taken the text. */
export function useClipboard(onCopied?: () => void): ClipboardAction {
  const { clipboard } = useServices();
  const action = useClipboardAction({
    writeText: (text) => clipboard.copyText(text).then(onCopied),
  });
  useAnnouncement(action.copyStatus === 'copied' ? 'Copied' : null);
  return action;
}
