import { fetchSignInProviders } from '@ebbkey/client';
import { ProviderMark, useAction, useClient, useSessionState } from '@ebbkey/client/react';
import type { SignInProvider } from '@ebbkey/shared';
import { Info, LogIn } from 'lucide-react';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { startSignIn } from '../../browser/sign-in';
import { Button, type ButtonProps } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { LoadingMessage } from '../../components/Spinner';

const PROVIDER_BUTTON_PROPS: Record<SignInProvider, ButtonProps> = {
  google: { icon: () => <ProviderMark provider="google" />, children: 'Continue with Google' },
  apple: { icon: () => <ProviderMark provider="apple" />, children: 'Continue with Apple' },
  oidc: { icon: LogIn, children: 'Continue with your work account' },
};

/** One button for each provider that this instance has configured. */
export function ProviderButtons(): ReactNode {
  const client = useClient();
  const { notice } = useSessionState();
  const [providers, setProviders] = useState<SignInProvider[] | null>(null);
  const { runAction, errorMessage } = useAction();
  const loadProviders = useCallback(() => {
    runAction(() => fetchSignInProviders(client.platform.defaultInstanceUrl).then(setProviders));
  }, [client, runAction]);
  useEffect(() => loadProviders(), [loadProviders]);

  if (providers === null && errorMessage === null) return <LoadingMessage />;
  return (
    <>
      <ErrorNotice title="Can’t sign in" message={errorMessage} />
      {errorMessage === null && notice && <Notice tone="warning" icon={Info} title={notice} />}
      {providers === null && <Button onClick={loadProviders}>Retry</Button>}
      {providers?.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTON_PROPS[provider]}
          onClick={() => runAction(() => startSignIn(client, provider))}
        />
      ))}
    </>
  );
}
