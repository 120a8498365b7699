import { Check } from 'lucide';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Screen } from '../components/Screen';
import type { PageProps } from '../mount-page';
import { AccessSteps } from './AccessSteps';
import { formatRemainingOpens } from './remaining-opens';

export function SecretPage({ id, fragmentKey }: PageProps): VNode {
  const [closedSecret, setClosedSecret] = useState<{ remainingOpens: number } | null>(null);

  // Closing unmounts AccessSteps, which holds the only references to the plaintext and the proofs.
  if (closedSecret === null) {
    return (
      <AccessSteps
        secretId={id}
        linkKey={fragmentKey}
        onClose={(remainingOpens) => setClosedSecret({ remainingOpens })}
      />
    );
  }

  const { remainingOpens } = closedSecret;
  const opensText = formatRemainingOpens(remainingOpens);
  return (
    <Screen
      icon={Check}
      tone="accent"
      title={remainingOpens === 0 ? opensText : `Closed, with ${opensText}`}
      description="The content has been cleared from this page. You can close the tab."
    />
  );
}
