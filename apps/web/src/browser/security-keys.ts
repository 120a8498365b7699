import { completeKeyRegistration, UserFacingError } from '@ebbkey/client';
import type { SecurityKey, WebAuthnJson } from '@ebbkey/shared';
import {
  startRegistration,
  WebAuthnError,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';

export function registerSecurityKey(registrationToken: string): Promise<SecurityKey> {
  return completeKeyRegistration(location.origin, registrationToken, createCredential);
}

async function createCredential(options: WebAuthnJson): Promise<object> {
  const optionsJSON = options as unknown as PublicKeyCredentialCreationOptionsJSON;
  try {
    return await startRegistration({ optionsJSON });
  } catch (error) {
    const isRegistered =
      error instanceof WebAuthnError && error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED';
    const message = isRegistered
      ? 'That security key has already been added.'
      : 'The key wasn’t added. Try again, and touch the key when your browser asks.';
    throw new UserFacingError(message, { cause: error });
  }
}
