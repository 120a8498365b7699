import type { IdentityCredential } from '@ebbkey/client';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { catchCancellation } from '../cancellation';

/** iOS only. The token's `nonce` claim is the SHA-256 of `nonce` in hex. */
export async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  const response = await catchCancellation(
    'appleAuthentication',
    appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    }),
  );
  if (response === null) return null;

  const { identityToken, authorizationCode } = response;
  if (identityToken === null) throw new Error('the Apple credential has no identityToken');
  return { identityToken, authorizationCode: authorizationCode ?? undefined };
}
