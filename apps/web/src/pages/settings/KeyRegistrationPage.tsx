import { useAction } from '@ebbkey/client/react';
import { tokenSchema, type SecurityKey } from '@ebbkey/shared';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { registerSecurityKey } from '../../browser/security-keys';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';

/** The phone app opens this page in the system browser. The fragment is its only authorisation. */
export function KeyRegistrationPage(): ReactNode {
  const registrationToken = tokenSchema.safeParse(useLocation().hash.slice(1)).data;
  const [securityKey, setSecurityKey] = useState<SecurityKey | null>(null);
  const { runAction, isPending, errorMessage } = useAction();

  if (securityKey !== null) {
    return (
      <BrandPage
        title="Security key added"
        description={`“${securityKey.name}” is ready. Close this page and go back to the app.`}
      />
    );
  }
  if (registrationToken === undefined) {
    return (
      <BrandPage
        title="This link is incomplete"
        description="Go back to the app and add the key again."
      />
    );
  }
  return (
    <BrandPage
      title="Add a security key"
      description="Your browser will ask you to insert or touch the key."
    >
      <ErrorNotice title="Not added" message={errorMessage} />
      <Button
        variant="primary"
        isPending={isPending}
        onClick={() => runAction(() => registerSecurityKey(registrationToken).then(setSecurityKey))}
      >
        Add key
      </Button>
    </BrandPage>
  );
}
