// Single-use values of a sign-in. Each is read by deleting it, so concurrent uses have one winner.
import { SECONDS_PER_MINUTE } from '@ebbkey/shared';
import { and, eq, gt } from 'drizzle-orm';
import { addSeconds } from '../clock';
import { generateToken, hashToken } from '../tokens';
import type { Database } from './database';
import { authorizationCodes, authorizationRequests, signInNonces } from './schema/sessions';

/** Allows for a password reset or a second factor at the identity provider. */
const SIGN_IN_LIFETIME_SECONDS = 15 * SECONDS_PER_MINUTE;
const AUTHORIZATION_CODE_LIFETIME_SECONDS = 2 * SECONDS_PER_MINUTE;

export type AuthorizationRequest = Omit<
  typeof authorizationRequests.$inferSelect,
  'stateHash' | 'expiresAt'
>;

interface AuthorizationGrant {
  userId: string;
  codeChallenge: string;
}

export async function issueNonce(database: Database, now: Date): Promise<string> {
  const nonce = generateToken();
  const expiresAt = addSeconds(now, SIGN_IN_LIFETIME_SECONDS);
  await database.insert(signInNonces).values({ nonceHash: hashToken(nonce), expiresAt });
  return nonce;
}

/** Returns whether `nonce` was issued here, unexpired and unused. */
export async function consumeNonce(database: Database, nonce: string, now: Date): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonceHash, hashToken(nonce)), gt(signInNonces.expiresAt, now)));
  return rowCount === 1;
}

export async function insertAuthorizationRequest(
  database: Database,
  state: string,
  request: AuthorizationRequest,
  now: Date,
): Promise<void> {
  const expiresAt = addSeconds(now, SIGN_IN_LIFETIME_SECONDS);
  await database
    .insert(authorizationRequests)
    .values({ ...request, stateHash: hashToken(state), expiresAt });
}

export async function consumeAuthorizationRequest(
  database: Database,
  state: string,
  now: Date,
): Promise<AuthorizationRequest | null> {
  const { stateHash, expiresAt } = authorizationRequests;
  const [request] = await database
    .delete(authorizationRequests)
    .where(and(eq(stateHash, hashToken(state)), gt(expiresAt, now)))
    .returning();
  return request ?? null;
}

export async function issueAuthorizationCode(
  database: Database,
  grant: AuthorizationGrant,
  now: Date,
): Promise<string> {
  const code = generateToken();
  const expiresAt = addSeconds(now, AUTHORIZATION_CODE_LIFETIME_SECONDS);
  await database
    .insert(authorizationCodes)
    .values({ ...grant, codeHash: hashToken(code), expiresAt });
  return code;
}

export async function consumeAuthorizationCode(
  database: Database,
  code: string,
  now: Date,
): Promise<AuthorizationGrant | null> {
  const { codeHash, expiresAt } = authorizationCodes;
  const [grant] = await database
    .delete(authorizationCodes)
    .where(and(eq(codeHash, hashToken(code)), gt(expiresAt, now)))
    .returning();
  return grant ?? null;
}
