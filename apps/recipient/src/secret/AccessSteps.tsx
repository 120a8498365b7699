import type { Bytes } from '@ebbkey/crypto';
import { ACCESS_DENIAL, GONE_DENIAL } from '@ebbkey/shared/core';
import { Flame, Lock, ShieldAlert } from 'lucide';
import type { VNode } from 'preact';
import { Button } from '../components/Button';
import { RetryScreen } from '../components/RetryScreen';
import { Screen } from '../components/Screen';
import { ContentScreen } from './content/ContentScreen';
import { DownloadProgress, DownloadScreen } from './DownloadScreen';
import { EmailCodeScreen } from './proofs/EmailCodeScreen';
import { PinScreen } from './proofs/PinScreen';
import { SecurityKeyScreen } from './proofs/SecurityKeyScreen';
import { RevealScreen } from './RevealScreen';
import { useAccessFlow } from './use-access-flow';

const PROOF_SCREENS = { pin: PinScreen, email: EmailCodeScreen, key: SecurityKeyScreen };

interface AccessStepsProps {
  secretId: string;
  linkKey: Bytes;
  onClose: (remainingOpens: number) => void;
}

export function AccessSteps({ secretId, linkKey, onClose }: AccessStepsProps): VNode {
  const [{ step, isBusy, progress }, flow] = useAccessFlow(secretId, linkKey);
  if (isBusy && progress) return <DownloadScreen progress={progress} />;

  switch (step.status) {
    case 'ready':
      return <RevealScreen summary={step.summary} isBusy={isBusy} onReveal={flow.openSecret} />;
    case 'proof_required': {
      const ProofScreen = PROOF_SCREENS[step.proofType];
      return <ProofScreen request={step} isBusy={isBusy} onSubmit={flow.openSecret} />;
    }
    case 'opened':
      return <ContentScreen secret={step} onClose={() => onClose(step.remainingOpens)} />;
    case 'failed':
      return (
        <RetryScreen message={step.message} isBusy={isBusy} onRetry={flow.retryRequest}>
          {progress && <DownloadProgress progress={progress} />}
        </RetryScreen>
      );
    case 'denied':
      return (
        <Screen
          icon={Lock}
          tone="danger"
          title={ACCESS_DENIAL.message}
          description="To protect the secret, no reason is given. If this keeps happening, ask the sender."
          actions={
            <Button isBusy={isBusy} onClick={flow.retryRequest}>
              Try again
            </Button>
          }
        />
      );
    case 'gone':
      return (
        <Screen
          icon={Flame}
          title={GONE_DENIAL.message}
          description="Ask the sender for a new link. If you never opened this one, tell them: they can see whether someone else did."
        />
      );
    case 'undecryptable':
      return (
        <Screen
          icon={ShieldAlert}
          tone="danger"
          title="This secret can’t be decrypted"
          description="It was damaged or changed after it was sent. Ask the sender for a new link."
        />
      );
  }
}
