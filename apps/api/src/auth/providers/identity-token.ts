import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose';
import { IdentityRejectedError, type Identity, type NativeCredential } from '../identity';
import { createIdentity } from './identity-claims';
import { PROVIDER_TIMEOUT_SECONDS, type ProviderContext } from './provider-context';

const CLOCK_TOLERANCE_SECONDS = 30;

/** The errors of jose that fault the token, as opposed to the request for the provider's keys. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

interface TokenRules {
  /** Every accepted spelling. Users are stored under the first. */
  issuers: [string, ...string[]];
  audiences: string[];
  jwksUrl: string;
  /** Maps the nonce that this instance issued to the value that the token carries. */
  encodeNonce: (nonce: string) => string;
}

/** Returns a function that checks a token's signature, issuer, audience, expiry and nonce. */
export function createTokenVerifier(
  { issuers, audiences, jwksUrl, encodeNonce }: TokenRules,
  { clock, fetch }: ProviderContext,
): (credential: NativeCredential) => Promise<Identity> {
  const keySet = createRemoteJWKSet(new URL(jwksUrl), {
    [customFetch]: fetch,
    timeoutDuration: PROVIDER_TIMEOUT_SECONDS * 1000,
  });

  return async ({ identityToken, nonce }) => {
    if (nonce === undefined) throw new IdentityRejectedError('nonce is required');

    const { payload } = await jwtVerify<{ sub: string }>(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      if (!TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
      throw new IdentityRejectedError(`identityToken is invalid: ${String(error)}`);
    });

    if (payload.nonce !== encodeNonce(nonce)) {
      throw new IdentityRejectedError('the nonce claim of identityToken does not match nonce');
    }
    return createIdentity(issuers[0], payload);
  };
}
