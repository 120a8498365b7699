import { SECONDS_PER_MINUTE, type StartKeyRegistrationRequest, type User } from '@ebbkey/shared';
import { and, eq, gt } from 'drizzle-orm';
import { addSeconds } from '../clock';
import { generateToken, hashToken } from '../tokens';
import type { Database } from './database';
import { keyRegistrations } from './schema/security-keys';
import { sessions } from './schema/sessions';
import { users } from './schema/users';
import { userColumns } from './users';

const REGISTRATION_LIFETIME_SECONDS = 10 * SECONDS_PER_MINUTE;

export interface PendingKeyRegistration extends StartKeyRegistrationRequest {
  challenge: string;
  user: User;
}

/** Returns the registration token, which is stored only as a hash. */
export async function insertKeyRegistration(
  database: Database,
  registration: StartKeyRegistrationRequest & { sessionId: string },
  now: Date,
): Promise<string> {
  const registrationToken = generateToken();
  await database.insert(keyRegistrations).values({
    ...registration,
    tokenHash: hashToken(registrationToken),
    challenge: generateToken(),
    expiresAt: addSeconds(now, REGISTRATION_LIFETIME_SECONDS),
  });
  return registrationToken;
}

export async function findKeyRegistration(
  database: Database,
  registrationToken: string,
  now: Date,
): Promise<PendingKeyRegistration | null> {
  const { name, isShared, challenge, sessionId, tokenHash, expiresAt } = keyRegistrations;
  const [registration] = await database
    .select({ name, isShared, challenge, user: userColumns })
    .from(keyRegistrations)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(tokenHash, hashToken(registrationToken)), gt(expiresAt, now)));
  return registration ?? null;
}

/** Returns `false` if a concurrent request deleted it first. */
export async function deleteKeyRegistration(
  database: Database,
  registrationToken: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(keyRegistrations)
    .where(eq(keyRegistrations.tokenHash, hashToken(registrationToken)));
  return rowCount === 1;
}
