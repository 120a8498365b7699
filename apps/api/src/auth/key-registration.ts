import type { SecurityKey, WebAuthnJson } from '@ebbkey/shared';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import * as z from 'zod';
import type { ApiConfig } from '../config';
import {
  deleteKeyRegistration,
  findKeyRegistration,
  type PendingKeyRegistration,
} from '../db/key-registrations';
import { insertSecurityKey } from '../db/security-keys';
import type { ApiDependencies } from '../dependencies';
import { HttpError } from '../http/http-error';
import { generateId } from '../tokens';
import { hasAttestationCertificate } from './attestation';
import { getOwnership } from './permissions';
import { getExpectedOrigins, getRelyingPartyId } from './relying-party';

/** Transports are an unsigned hint from the client, so an invalid list is dropped. */
const transportsSchema = z
  .array(z.string().regex(/^[a-z-]{1,32}$/))
  .max(10)
  .catch([]);

export async function createRegistrationOptions(
  dependencies: ApiDependencies,
  registrationToken: string,
): Promise<WebAuthnJson> {
  const { name, challenge } = await requireKeyRegistration(dependencies, registrationToken);
  // The library's random user handle keeps a passkey from replacing an earlier one.
  const options = await generateRegistrationOptions({
    rpName: 'Ebbkey',
    rpID: getRelyingPartyId(dependencies.config),
    userName: name,
    userDisplayName: name,
    challenge: Buffer.from(challenge, 'base64url'),
    authenticatorSelection: { residentKey: 'discouraged', userVerification: 'preferred' },
  });
  return { ...options };
}

export async function completeKeyRegistration(
  dependencies: ApiDependencies,
  registrationToken: string,
  response: WebAuthnJson,
): Promise<SecurityKey> {
  const { config, database, clock } = dependencies;
  const { name, isShared, challenge, user } = await requireKeyRegistration(
    dependencies,
    registrationToken,
  );
  const ownership = getOwnership({ ...user, userId: user.id }, isShared);

  // The library validates the shape of the response, and throws for every mismatch.
  const typedResponse = response as unknown as RegistrationResponseJSON;
  const credential = await verifyCredential(config, typedResponse, challenge).catch(() => null);
  if (credential === null) {
    throw new HttpError(422, 'invalid_credential', 'The security key could not be verified');
  }
  if (!(await deleteKeyRegistration(database, registrationToken))) throw createExpiredError();

  const key = { id: generateId(), name, createdAt: clock.now() };
  await insertSecurityKey(database, {
    ...key,
    ...ownership,
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey).toString('base64url'),
    signatureCount: credential.counter,
    transports: transportsSchema.parse(credential.transports),
  });
  return { ...key, isShared, createdAt: key.createdAt.toISOString() };
}

async function verifyCredential(
  config: ApiConfig,
  response: RegistrationResponseJSON,
  expectedChallenge: string,
): Promise<WebAuthnCredential | null> {
  if (hasAttestationCertificate(response.response.attestationObject)) return null;
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge,
    expectedOrigin: getExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    requireUserVerification: false,
  });
  return registrationInfo?.credential ?? null;
}

async function requireKeyRegistration(
  { database, clock }: ApiDependencies,
  registrationToken: string,
): Promise<PendingKeyRegistration> {
  const registration = await findKeyRegistration(database, registrationToken, clock.now());
  if (registration === null) throw createExpiredError();
  return registration;
}

function createExpiredError(): HttpError {
  return new HttpError(404, 'not_found', 'This registration has expired. Add the key again.');
}
