import { UserFacingError, type IdentityCredential } from '@ebbkey/client';
import { Platform } from 'react-native';
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { requireBuildSetting } from '../../config';

export async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  GoogleOneTapSignIn.configure({
    webClientId: requireBuildSetting('googleWebClientId'),
    iosClientId: Platform.OS === 'ios' ? requireBuildSetting('googleIosClientId') : undefined,
    nonce,
  });
  // Unlike signIn(), this never restores an earlier token, whose nonce the server would refuse.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) {
    throw new UserFacingError('Add a Google account to this phone, then try again.');
  }

  // The identity token is used once, so the library need not keep Google's tokens on the device.
  await GoogleOneTapSignIn.signOut();
  return { identityToken: response.data.idToken };
}
