import type { WebAuthnJson } from '@ebbkey/shared';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import { findSecurityKeys, updateSignatureCount } from '../db/security-keys';
import type { ApiDependencies } from '../dependencies';
import { getExpectedOrigins, getRelyingPartyId } from './relying-party';

type AssertionDependencies = Pick<ApiDependencies, 'config' | 'database'>;

/** The caller stores the returned `challenge` and makes it single-use. */
export async function createAssertionOptions(
  { config, database }: AssertionDependencies,
  keyIds: string[],
): Promise<WebAuthnJson & { challenge: string }> {
  const keys = await findSecurityKeys(database, keyIds);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(config),
    allowCredentials: keys.map((key) => ({ id: key.credentialId, transports: key.transports })),
  });
  return { ...options };
}

/** Returns whether one of `keyIds` signed `challenge`. A malformed assertion gives `false`. */
export async function verifyAssertion(
  { config, database }: AssertionDependencies,
  proof: { keyIds: string[]; challenge: string; assertion: WebAuthnJson },
): Promise<boolean> {
  const keys = await findSecurityKeys(database, proof.keyIds);
  const key = keys.find(({ credentialId }) => credentialId === proof.assertion.id);
  if (key === undefined) return false;

  // The library validates the shape of the response, and throws for every mismatch.
  const result = await verifyAuthenticationResponse({
    response: proof.assertion as unknown as AuthenticationResponseJSON,
    expectedChallenge: proof.challenge,
    expectedOrigin: getExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    requireUserVerification: false,
    credential: {
      id: key.credentialId,
      publicKey: Buffer.from(key.publicKey, 'base64url'),
      counter: key.signatureCount,
    },
  }).catch(() => null);
  if (!result?.verified) return false;

  await updateSignatureCount(database, key.id, result.authenticationInfo.newCounter);
  return true;
}
