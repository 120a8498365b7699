import type { IdentityCredential } from '@ebbkey/client';
import { authorize } from 'react-native-app-auth';
import { requireBuildSetting } from '../../config';
import { catchCancellation } from '../cancellation';

/** Runs Google's OpenID Connect flow for iOS clients through AppAuth, without Google's SDK. */
export async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  const clientId = requireBuildSetting('googleIosClientId');
  const redirectScheme = clientId.split('.').reverse().join('.');
  const response = await catchCancellation(
    'appAuth',
    authorize({
      issuer: 'https://accounts.google.com',
      clientId,
      redirectUrl: `${redirectScheme}:/oauth2redirect`,
      scopes: ['openid', 'email'],
      additionalParameters: { nonce, prompt: 'select_account' },
    }),
  );
  return response && { identityToken: response.idToken };
}
