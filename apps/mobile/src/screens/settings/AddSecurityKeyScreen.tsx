import { CancelledError, completeKeyRegistration, formatKeyRegistrationUrl } from '@ebbkey/client';
import { useSecurityKeyForm, useSession } from '@ebbkey/client/react';
import type { WebAuthnJson } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { SharedCheckbox } from './SharedCheckbox';

export function AddSecurityKeyScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const { securityKeys, system } = useServices();
  const { instanceUrl } = useSession();
  const canRegisterInApp = securityKeys.supportsInstance(instanceUrl);

  async function createCredential(options: WebAuthnJson): Promise<WebAuthnJson> {
    const credential = await securityKeys.createCredential(options);
    if (credential === null) throw new CancelledError('the user cancelled the key registration');
    return credential;
  }

  // After a registration in the browser, the list reloads when the app returns to the foreground.
  function registerKey(registrationToken: string): Promise<unknown> {
    return canRegisterInApp
      ? completeKeyRegistration(instanceUrl, registrationToken, createCredential)
      : system.openUrl(formatKeyRegistrationUrl(instanceUrl, registrationToken));
  }

  const form = useSecurityKeyForm(registerKey, closeScreen);
  const { values, errors, updateValues } = form;
  return (
    <FormScreen
      title="Add security key"
      form={form}
      submitLabel={canRegisterInApp ? 'Register key' : 'Continue in browser'}
    >
      <TextField
        label="Name"
        hint="Have the key at hand. Whoever opens a secret that requires it must hold it."
        value={values.name}
        error={errors.name}
        onChangeText={(name) => updateValues({ name })}
      />
      <SharedCheckbox
        isShared={values.isShared}
        onChange={(isShared) => updateValues({ isShared })}
      />
    </FormScreen>
  );
}
