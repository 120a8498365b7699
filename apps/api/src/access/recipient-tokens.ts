// Download tokens and WebAuthn challenges: single-use, bound to one secret and one purpose.
import { addSeconds } from '../clock';
import { isRecipientTokenValid } from '../db/access-snapshot';
import type { ProofChange } from '../db/access-writes';
import type { TokenPurpose } from '../db/schema/access';
import { hashToken } from '../tokens';
import { getCiphertext, type AcceptedProof, type AccessContext } from './decision';

export function issueToken(
  context: AccessContext,
  purpose: TokenPurpose,
  value: string,
  lifetimeSeconds: number,
): ProofChange {
  const token = {
    ciphertextId: getCiphertext(context).id,
    tokenHash: hashToken(value),
    purpose,
    expiresAt: addSeconds(context.now, lifetimeSeconds),
  };
  return { type: 'issue_token', token };
}

/** Returns `null` if `value` is unknown, expired or consumed, or its secret is destroyed. */
export async function acceptToken(
  { dependencies, ciphertext, now }: AccessContext,
  purpose: TokenPurpose,
  value: string,
): Promise<AcceptedProof | null> {
  if (ciphertext === null) return null;
  const token = { ciphertextId: ciphertext.id, tokenHash: hashToken(value), purpose };
  const isValid = await isRecipientTokenValid(dependencies.database, token, now);
  return isValid ? { consumption: [{ type: 'consume_token', token }] } : null;
}
