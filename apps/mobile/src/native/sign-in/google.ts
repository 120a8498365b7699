import { UserFacingError, type IdentityCredential } from '@ebbkey/client';
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { requireBuildSetting } from '../../config';

/** Uses Android's Credential Manager. On iOS, Metro resolves google.ios.ts instead. */
export async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  GoogleOneTapSignIn.configure({ webClientId: requireBuildSetting('googleWebClientId'), nonce });
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) {
    throw new UserFacingError('Add a Google account to this phone, then try again.');
  }
  return { identityToken: response.data.idToken };
}
