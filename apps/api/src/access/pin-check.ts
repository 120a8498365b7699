import { randomBytes } from 'node:crypto';
import type { OpenRequest, ProofRequired } from '@ebbkey/shared';
import { hashProof, isEqualHash } from '../tokens';
import { denyAccess, getCiphertext, type AccessContext, type Decision } from './decision';

const MAX_FAILED_PIN_COUNT = 5;
const PIN_SALT_BYTES = 16;

export function hashPinProof(pinProof: string): { pinSalt: Buffer; pinHash: Buffer } {
  const pinSalt = randomBytes(PIN_SALT_BYTES);
  return { pinSalt, pinHash: hashProof(pinSalt, pinProof) };
}

/** Step 5. Returns `null` when it passes. */
export function checkPin(
  context: AccessContext,
  { pinProof }: OpenRequest,
): Decision<ProofRequired> | null {
  const { pinSalt, pinHash } = getCiphertext(context);
  if (pinSalt === null || pinHash === null) return null;
  if (pinProof === undefined) {
    return { response: { status: 'proof_required', proofType: 'pin' }, write: null };
  }
  if (isEqualHash(hashProof(pinSalt, pinProof), pinHash)) return null;

  const failedPinCount = context.secret.failedPinCount + 1;
  return denyAccess('denied_pin', {
    secretChanges:
      failedPinCount < MAX_FAILED_PIN_COUNT
        ? { failedPinCount }
        : { failedPinCount, state: 'locked', lockReason: 'pin_attempts' },
  });
}
