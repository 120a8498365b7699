import { emailSchema } from '@ebbkey/shared';
import type { Identity } from '../identity';

interface IdentityClaims {
  sub: string;
  email?: unknown;
  email_verified?: unknown;
}

/** Drops an address that the provider calls unverified, since anyone could have typed it. */
export function createIdentity(issuer: string, claims: IdentityClaims): Identity {
  // Apple may send `email_verified` as a string, and some company providers omit it.
  const emailVerified = String(claims.email_verified);
  const email = emailSchema.safeParse(claims.email).data ?? null;
  return {
    issuer,
    subject: claims.sub,
    email: emailVerified === 'false' ? null : email,
    isEmailVerified: emailVerified === 'true',
  };
}
