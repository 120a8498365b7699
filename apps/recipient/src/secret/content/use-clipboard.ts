import { useEffect, useState } from 'preact/hooks';

export type CopyStatus = 'idle' | 'copied' | 'failed';

const CONFIRMATION_DURATION_MS = 4_000;

/** Reports `copied` only after the clipboard has accepted `text`. */
export function useClipboard(text: string, onCopied: () => void): [CopyStatus, () => void] {
  const [copyStatus, setCopyStatus] = useState<CopyStatus>('idle');

  useEffect(() => {
    if (copyStatus !== 'copied') return;
    const timer = setTimeout(() => setCopyStatus('idle'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copyStatus]);

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setCopyStatus('copied');
      onCopied();
    } catch {
      setCopyStatus('failed');
    }
  }

  return [copyStatus, () => void copyText()];
}
