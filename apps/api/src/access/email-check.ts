import { randomInt } from 'node:crypto';
import {
  EMAIL_RESEND_INTERVAL_SECONDS,
  SECONDS_PER_MINUTE,
  type OpenRequest,
  type ProofRequired,
} from '@ebbkey/shared';
import { addSeconds } from '../clock';
import { listRecentEmailCodes, type EmailCodeRow } from '../db/access-snapshot';
import { discardEmailCode, type ProofChange } from '../db/access-writes';
import { createEmailCodeMessage } from '../email/email-code-message';
import type { MailMessage } from '../email/mailer';
import { HttpError } from '../http/http-error';
import { generateId, hashProof, isEqualHash } from '../tokens';
import {
  denyAccess,
  getCiphertext,
  type AcceptedProof,
  type AccessContext,
  type Answer,
  type Decision,
  type Denial,
} from './decision';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_TRIES_PER_CODE = 3;
const MAX_CODES_PER_HOUR = 10;
/** Across all of a secret's codes. Without it, resending would allow unlimited guesses. */
const MAX_FAILED_CODE_COUNT = 15;

/** Step 6. */
export async function checkEmailCode(
  context: AccessContext,
  { accessToken, emailCode, resendEmailCode = false }: OpenRequest,
): Promise<Decision<ProofRequired> | AcceptedProof> {
  const { secret, dependencies, now } = context;
  if (secret.emailCheck === null) return { consumption: [] };

  const ciphertextId = getCiphertext(context).id;
  const recentCodes = await listRecentEmailCodes(dependencies.database, ciphertextId, now);
  const usableCode = findUsableCode(recentCodes, now);

  if (emailCode === undefined) {
    const needsNewCode = usableCode === null || resendEmailCode;
    if (needsNewCode && canSendCode(recentCodes, now)) {
      return issueCode(context, secret.emailCheck, accessToken);
    }
    // This answer reveals that the PIN was correct, so it must not outrun a simultaneous lock.
    return { response: createProofRequest(secret.emailCheck), write: {} };
  }

  if (usableCode !== null && isEqualHash(hashProof(accessToken, emailCode), usableCode.codeHash)) {
    return { consumption: [saveCode({ ...usableCode, isConsumed: true })] };
  }
  return denyWrongCode(context, usableCode);
}

function findUsableCode([newestCode]: EmailCodeRow[], now: Date): EmailCodeRow | null {
  if (newestCode === undefined || newestCode.isConsumed) return null;
  const expiresAt = addSeconds(newestCode.sentAt, CODE_LIFETIME_MINUTES * SECONDS_PER_MINUTE);
  return now < expiresAt && newestCode.failedTryCount < MAX_TRIES_PER_CODE ? newestCode : null;
}

function canSendCode(recentCodes: EmailCodeRow[], now: Date): boolean {
  return (
    recentCodes.length < MAX_CODES_PER_HOUR &&
    recentCodes.every(({ sentAt }) => addSeconds(sentAt, EMAIL_RESEND_INTERVAL_SECONDS) <= now)
  );
}

function issueCode(
  context: AccessContext,
  email: string,
  accessToken: string,
): Answer<ProofRequired> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const row: EmailCodeRow = {
    id: generateId(),
    ciphertextId: getCiphertext(context).id,
    // The database does not hold `accessToken`, so a dump allows no search of the million codes.
    codeHash: hashProof(accessToken, code),
    sentAt: context.now,
    failedTryCount: 0,
    isConsumed: false,
  };
  const message = createEmailCodeMessage(email, code, CODE_LIFETIME_MINUTES);
  return {
    response: createProofRequest(email),
    write: { proofChanges: [saveCode(row)] },
    afterCommit: () => sendCode(context, row.id, message),
  };
}

async function sendCode(
  { dependencies, secret }: AccessContext,
  emailCodeId: string,
  message: MailMessage,
): Promise<void> {
  try {
    await dependencies.mailer.sendMail(message);
  } catch (cause) {
    await discardEmailCode(dependencies.database, secret.id, emailCodeId);
    throw new HttpError(503, 'mail_unavailable', 'The code couldn’t be sent. Try again.', {
      cause,
    });
  }
}

function denyWrongCode({ secret }: AccessContext, usableCode: EmailCodeRow | null): Denial {
  const failedEmailCodeCount = secret.failedEmailCodeCount + 1;
  return denyAccess('denied_email', {
    secretChanges:
      failedEmailCodeCount < MAX_FAILED_CODE_COUNT
        ? { failedEmailCodeCount }
        : { failedEmailCodeCount, state: 'locked', lockReason: 'email_attempts' },
    proofChanges:
      usableCode === null
        ? []
        : [saveCode({ ...usableCode, failedTryCount: usableCode.failedTryCount + 1 })],
  });
}

function saveCode(emailCode: EmailCodeRow): ProofChange {
  return { type: 'save_email_code', emailCode };
}

function createProofRequest(email: string): ProofRequired {
  const maskedEmail = `${email.charAt(0)}•••${email.slice(email.lastIndexOf('@'))}`;
  return { status: 'proof_required', proofType: 'email', maskedEmail };
}
