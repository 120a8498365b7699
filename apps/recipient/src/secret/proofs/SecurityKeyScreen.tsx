import type { WebAuthnJson } from '@ebbkey/shared';
import { KeyRound } from 'lucide';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Screen } from '../../components/Screen';
import type { ProofScreenProps } from './proof-screen-props';

// For privacy, browsers report a cancelled prompt, a timeout and an unknown key as the same error.
const NO_ASSERTION_MESSAGE =
  'No matching security key answered. Connect it and try again, or open this link in an up-to-date browser.';

export function SecurityKeyScreen({ request, isBusy, onSubmit }: ProofScreenProps): VNode {
  const [promptStatus, setPromptStatus] = useState<'idle' | 'open' | 'failed'>('idle');

  async function submitAssertion(): Promise<void> {
    setPromptStatus('open');
    try {
      onSubmit({ assertion: await getAssertion(request.assertionOptions) });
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
        <Button isBusy={isBusy || promptStatus === 'open'} onClick={() => void submitAssertion()}>
          Use security key
        </Button>
      }
    >
      <ErrorMessage message={promptStatus === 'failed' ? NO_ASSERTION_MESSAGE : undefined} />
    </Screen>
  );
}

async function getAssertion(options: unknown): Promise<WebAuthnJson> {
  const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
    options as PublicKeyCredentialRequestOptionsJSON,
  );
  const credential = (await navigator.credentials.get({ publicKey })) as PublicKeyCredential;
  return credential.toJSON() as WebAuthnJson;
}
