import { useEffect, useState } from 'react';
import { useServices } from '../services-context';
import { useAnnouncement } from './use-announcement';

const CONFIRMATION_MS = 2_000;

interface Clipboard {
  /** Resolves with whether the clipboard took `text`. Never rejects. */
  copyText: (text: string) => Promise<boolean>;
  /** The text that was just copied, for as long as its button should say so. */
  copiedText: string | null;
  hasFailed: boolean;
}

export function useClipboard(): Clipboard {
  const { clipboard } = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(copiedText === null ? null : 'Copied');

  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copiedText]);

  async function copyText(text: string): Promise<boolean> {
    const isCopied = await clipboard.copyText(text).then(
      () => true,
      () => false,
    );
    setCopiedText(isCopied ? text : null);
    setHasFailed(!isCopied);
    return isCopied;
  }

  return { copyText, copiedText, hasFailed };
}
