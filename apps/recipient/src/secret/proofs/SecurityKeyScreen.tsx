import {
  startAuthentication,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import { KeyRound } from 'lucide';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Screen } from '../../components/Screen';
import type { ProofScreenProps } from './proof-screen-props';

// For privacy, browsers report a cancelled prompt, a timeout and an unknown key as the same error.
const NO_ASSERTION_MESSAGE =
  'No matching security key answered. Connect it and try again. If you’re inside another app, open this link in your browser.';

export function SecurityKeyScreen({ request, isBusy, onSubmit }: ProofScreenProps): VNode {
  const [promptStatus, setPromptStatus] = useState<'idle' | 'open' | 'failed'>('idle');

  async function requestAssertion(): Promise<void> {
    const optionsJSON =
      request.assertionOptions as unknown as PublicKeyCredentialRequestOptionsJSON;
    setPromptStatus('open');
    try {
      onSubmit({ assertion: { ...(await startAuthentication({ optionsJSON })) } });
      setPromptStatus('idle');
    } catch {
      setPromptStatus('failed');
    }
  }

  return (
    <Screen
      icon={KeyRound}
      tone="accent"
      title="Use your security key"
      description="This secret opens only with a key that the sender chose. Have it ready, then follow your browser’s prompt."
      actions={
        <Button isBusy={isBusy || promptStatus === 'open'} onClick={() => void requestAssertion()}>
          Use security key
        </Button>
      }
    >
      <ErrorMessage message={promptStatus === 'failed' ? NO_ASSERTION_MESSAGE : undefined} />
    </Screen>
  );
}
