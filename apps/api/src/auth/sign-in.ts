import type { SignInProvider, User } from '@ebbkey/shared';
import type { FastifyBaseLogger } from 'fastify';
import { consumeNonce } from '../db/sign-in-attempts';
import { upsertUser } from '../db/users';
import type { ApiDependencies } from '../dependencies';
import { HttpError } from '../http/http-error';
import { IdentityRejectedError, type Identity, type NativeCredential } from './identity';

const PROVIDER_NAMES: Record<SignInProvider, string> = {
  google: 'Google',
  apple: 'Apple',
  oidc: 'a company account',
};

export type SignInContext = ApiDependencies & { log: FastifyBaseLogger };

export function createSignInFailedError(): HttpError {
  return new HttpError(401, 'sign_in_failed', 'Sign-in could not be verified. Try again.');
}

export function createProviderDisabledError(provider: SignInProvider): HttpError {
  const message = `This instance does not offer sign-in with ${PROVIDER_NAMES[provider]}`;
  return new HttpError(401, 'provider_disabled', message);
}

/** Awaits a provider's result. Logs a failure for the operator and throws one fit for the user. */
export async function awaitProviderResult<Result>(
  { log }: SignInContext,
  provider: SignInProvider,
  result: Promise<Result>,
): Promise<Result> {
  try {
    return await result;
  } catch (error) {
    // Only the name and message: the other properties of these errors hold tokens and claims.
    log.warn({ provider, reason: String(error) }, 'sign-in failed');
    if (error instanceof IdentityRejectedError) throw createSignInFailedError();
    const message = `Sign-in with ${PROVIDER_NAMES[provider]} could not be completed. Try again.`;
    throw new HttpError(503, 'provider_unavailable', message);
  }
}

/** Applies `ALLOWED_EMAIL_DOMAINS`, then finds or creates the user. */
export async function resolveUser(
  { config, database, clock }: ApiDependencies,
  identity: Identity,
): Promise<User> {
  const { allowedEmailDomains } = config.auth;
  const hasAllowedEmail =
    identity.isEmailVerified &&
    allowedEmailDomains.some((domain) => identity.email?.endsWith(`@${domain}`));
  if (allowedEmailDomains.length > 0 && !hasAllowedEmail) {
    const message = 'This account can’t sign in here. Use your verified work address.';
    throw new HttpError(401, 'email_not_allowed', message);
  }
  return upsertUser(database, identity, clock.now());
}

export async function signInWithIdentityToken(
  context: SignInContext,
  provider: 'google' | 'apple',
  credential: NativeCredential,
): Promise<User> {
  const nativeProvider = context.identityProviders.native[provider];
  if (nativeProvider === undefined) throw createProviderDisabledError(provider);

  // The provider checks that the token carries this nonce; consuming it makes the token single-use.
  const { nonce } = credential;
  if (nonce !== undefined && !(await consumeNonce(context.database, nonce, context.clock.now()))) {
    throw createSignInFailedError();
  }
  const identity = nativeProvider.verifyCredential(credential);
  return resolveUser(context, await awaitProviderResult(context, provider, identity));
}
