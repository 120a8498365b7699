import { KEY_REGISTRATION_PATH, type SecurityKey, type WebAuthnJson } from '@ebbkey/shared';
import { createRequestSender } from './http';

/** Runs the platform's WebAuthn registration for creation options in their JSON form. */
export type CreateCredential = (options: WebAuthnJson) => Promise<object>;

/** Registers a security key. `registrationToken` is the authorisation, so no session is needed. */
export async function completeKeyRegistration(
  instanceUrl: string,
  registrationToken: string,
  createCredential: CreateCredential,
): Promise<SecurityKey> {
  const sendRequest = createRequestSender({ instanceUrl });
  const options = await sendRequest<WebAuthnJson>('POST', '/key-registration/options', {
    body: { registrationToken },
  });
  const credential = await createCredential(options);
  return sendRequest('POST', '/key-registration/complete', {
    body: { registrationToken, credential },
  });
}

/** The page on which the system browser completes a registration. */
export function formatKeyRegistrationUrl(instanceUrl: string, registrationToken: string): string {
  return `${instanceUrl}${KEY_REGISTRATION_PATH}#${registrationToken}`;
}
