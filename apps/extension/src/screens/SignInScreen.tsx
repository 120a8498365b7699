import { ProviderMark, useAction, useClient, useSessionState } from '@ebbkey/client/react';
import type { SignInProvider } from '@ebbkey/shared';
import { Building2 } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Logo } from '../components/Logo';
import { Notice } from '../components/Notice';
import { sendWorkerMessage, type SignInRequest } from '../messages';
import { signInFailureItem } from '../sign-in-failure';

const DEFAULT_INSTANCE_PROVIDERS = [
  { provider: 'google', label: 'Continue with Google' },
  { provider: 'apple', label: 'Continue with Apple' },
] as const;

export function SignInScreen({ prompt }: { prompt: string }): ReactNode {
  const { defaultInstanceUrl } = useClient().platform;
  const { notice } = useSessionState();
  const hasDefaultInstance = defaultInstanceUrl !== '';
  const [isAddressShown, setIsAddressShown] = useState(!hasDefaultInstance);
  const [instanceAddress, setInstanceAddress] = useState('');
  const [chosenProvider, setChosenProvider] = useState<SignInProvider>();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { runAction, isPending, errorMessage } = useAction();

  useEffect(() => {
    void signInFailureItem.getValue().then((failure) => {
      if (failure === null) return;
      setFailureMessage(failure.message);
      if (failure.provider !== undefined) return;
      setInstanceAddress(failure.instanceAddress);
      setIsAddressShown(true);
    });
  }, []);

  function signIn(request: SignInRequest): void {
    runAction(async () => {
      setChosenProvider(request.provider);
      const failure = await sendWorkerMessage('signIn', request);
      setFailureMessage(failure?.message ?? null);
    });
  }

  const message = errorMessage ?? failureMessage ?? notice;
  return (
    <main className="screen brand">
      <div className="sign-in-brand">
        <Logo size={80} />
        <h1 aria-label="Ebbkey">ebbkey</h1>
        <p>{prompt}</p>
      </div>
      {message !== null && !isPending && <Notice severity="danger" title={message} />}
      {isAddressShown ? (
        <form
          className="button-stack"
          onSubmit={(event) => {
            event.preventDefault();
            signIn({ instanceAddress });
          }}
        >
          <Field label="Instance address" hint="Where your company or team runs Ebbkey.">
            {(controlProps) => (
              <input
                {...controlProps}
                className="text-input mono"
                inputMode="url"
                spellCheck={false}
                placeholder="secrets.example.com"
                autoFocus
                value={instanceAddress}
                onChange={(event) => setInstanceAddress(event.target.value)}
              />
            )}
          </Field>
          <Button type="submit" variant="primary" isPending={isPending}>
            Continue
          </Button>
          {hasDefaultInstance && (
            <Button variant="plain" onClick={() => setIsAddressShown(false)}>
              Other ways to sign in
            </Button>
          )}
        </form>
      ) : (
        <div className="button-stack">
          {DEFAULT_INSTANCE_PROVIDERS.map(({ provider, label }) => (
            <Button
              key={provider}
              icon={<ProviderMark provider={provider} />}
              isPending={isPending && chosenProvider === provider}
              onClick={() => signIn({ instanceAddress: defaultInstanceUrl, provider })}
            >
              {label}
            </Button>
          ))}
          <Button variant="plain" icon={<Building2 />} onClick={() => setIsAddressShown(true)}>
            Company instance
          </Button>
        </div>
      )}
    </main>
  );
}
