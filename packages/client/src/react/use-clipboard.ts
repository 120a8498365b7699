import { useEffect, useState } from 'react';

const CONFIRMATION_DURATION_MS = 2_500;

export interface ClipboardAction {
  /** `copied` is set only after the clipboard has accepted the text, and soon returns to `idle`. */
  copyStatus: 'idle' | 'copied' | 'failed';
  copyText: (text: string) => void;
}

export function useClipboard(clipboard: {
  writeText: (text: string) => Promise<void>;
}): ClipboardAction {
  const [copyStatus, setCopyStatus] = useState<ClipboardAction['copyStatus']>('idle');

  useEffect(() => {
    if (copyStatus !== 'copied') return;
    const timer = setTimeout(() => setCopyStatus('idle'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copyStatus]);

  function copyText(text: string): void {
    clipboard.writeText(text).then(
      () => setCopyStatus('copied'),
      () => setCopyStatus('failed'),
    );
  }

  return { copyStatus, copyText };
}
