import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns 16 random bytes as base64url. */
export function generateId(): string {
  return randomBytes(16).toString('base64url');
}

/** Returns 32 random bytes as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 of `token`. A random token needs no salt or slow hash. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Compares two hashes of equal length in constant time. */
export function isEqualHash(left: Buffer, right: Buffer): boolean {
  return timingSafeEqual(left, right);
}

/** Returns the HMAC-SHA256 of a PIN proof or an email code. */
export function hashProof(key: Buffer | string, proof: string): Buffer {
  return createHmac('sha256', key).update(proof).digest();
}
