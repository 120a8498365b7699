import { Check, Copy } from 'lucide';
import type { VNode } from 'preact';
import { Button } from '../../components/Button';
import { CopyFeedback } from './CopyFeedback';
import { SecretValue } from './SecretValue';
import { useClipboard } from './use-clipboard';

export function TextView({ text, onCopied }: { text: string; onCopied: () => void }): VNode {
  const [copyStatus, copyText] = useClipboard(text, onCopied);
  return (
    <>
      <div class="text-view">
        {/* Focusable, so that a long text can be scrolled with the keyboard. */}
        <section class="card" aria-label="Secret text" tabIndex={0}>
          <SecretValue value={text} />
        </section>
        <CopyFeedback copyStatus={copyStatus} />
      </div>
      <Button variant="secondary" icon={copyStatus === 'copied' ? Check : Copy} onClick={copyText}>
        Copy
      </Button>
    </>
  );
}
