import { useClipboard } from '@ebbkey/client/react';
import { Check, Copy } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import text from '../styles/text.module.css';
import { Button, type ButtonProps } from './Button';
import { showToast } from './toast-store';

interface CopyButtonProps extends Omit<ButtonProps, 'onClick' | 'icon'> {
  value: string;
  onCopied?: () => void;
}

/** Confirms only after the clipboard has accepted `value`. */
export function CopyButton({ value, onCopied, children, ...props }: CopyButtonProps): ReactNode {
  const { copyStatus, copyText } = useClipboard(navigator.clipboard);
  const isCopied = copyStatus === 'copied';

  useEffect(() => {
    if (isCopied) onCopied?.();
  }, [isCopied, onCopied]);
  useEffect(() => {
    const detail = 'Your browser refused. Select the text and copy it yourself.';
    if (copyStatus === 'failed') showToast({ tone: 'danger', title: 'Not copied', detail });
  }, [copyStatus]);

  return (
    <>
      <Button {...props} icon={isCopied ? Check : Copy} onClick={() => copyText(value)}>
        {isCopied && children !== undefined ? 'Copied' : children}
      </Button>
      <span className={text.visuallyHidden} aria-live="polite">
        {isCopied && 'Copied to the clipboard'}
      </span>
    </>
  );
}
