import { getLinkAdvice, summarizeSecret, type CreatedSecret } from '@ebbkey/client';
import { useClipboard } from '@ebbkey/client/react';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../components/Button';
import { Logo } from '../components/Logo';
import { Notice } from '../components/Notice';

interface LinkScreenProps {
  created: CreatedSecret;
  onDone: () => void;
  /** Shown above the Copy buttons. */
  children?: ReactNode;
}

export function LinkScreen({ created, onDone, children }: LinkScreenProps): ReactNode {
  const { secret, link, pin } = created;
  return (
    <main className="screen brand">
      <div className="link-toolbar">
        <Button variant="plain" onClick={onDone}>
          Done
        </Button>
      </div>
      <div className="link-summary">
        <Logo size={56} />
        <h1>Your link is ready</h1>
        <p className="section-label">{summarizeSecret(secret)}</p>
        <output className="link-text mono" aria-label="Link" translate="no">
          {link}
        </output>
        <p className="caption">{getLinkAdvice(secret)}</p>
      </div>
      {children}
      <div className="button-stack">
        {pin !== null && (
          <CopyButton text={pin} label="Copy PIN" failureAdvice={`The PIN is ${pin}.`} />
        )}
        <CopyButton
          text={link}
          label="Copy link"
          failureAdvice="Select the link and copy it yourself."
          variant="primary"
          autoFocus
        />
      </div>
    </main>
  );
}

interface CopyButtonProps extends ButtonProps {
  text: string;
  label: string;
  failureAdvice: string;
}

function CopyButton({ text, label, failureAdvice, ...buttonProps }: CopyButtonProps): ReactNode {
  const { copyStatus, copyText } = useClipboard(navigator.clipboard);
  const isCopied = copyStatus === 'copied';
  return (
    <>
      {copyStatus === 'failed' && (
        <Notice severity="danger" title="Not copied" detail={failureAdvice} />
      )}
      <Button
        {...buttonProps}
        icon={isCopied ? <Check /> : <Copy />}
        aria-live="polite"
        onClick={() => copyText(text)}
      >
        {isCopied ? 'Copied' : label}
      </Button>
    </>
  );
}
