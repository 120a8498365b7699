// The answers to requests that have passed their checks.
import {
  SECONDS_PER_HOUR,
  type CheckResponse,
  type OpenResponse,
  type ReleaseResponse,
} from '@ebbkey/shared';
import type { ProofChange } from '../db/access-writes';
import { generateToken } from '../tokens';
import { getCiphertext, type AccessContext, type Answer } from './decision';
import { issueToken } from './recipient-tokens';

const DOWNLOAD_TOKEN_LIFETIME_SECONDS = SECONDS_PER_HOUR;

export interface FileBody {
  ciphertextId: string;
  sizeBytes: number;
}

export function describeSecret({ secret }: AccessContext): Answer<CheckResponse> {
  const response = {
    type: secret.type,
    sizeBytes: secret.sizeBytes,
    remainingOpens: secret.maxOpens - secret.openCount,
    expiresAt: secret.expiresAt.toISOString(),
  };
  return { response, write: null };
}

export function describeFile(context: AccessContext): Answer<FileBody> {
  const { id, sizeBytes } = getCiphertext(context);
  return { response: { ciphertextId: id, sizeBytes }, write: null };
}

/** Releases the whole ciphertext or, for a file, starts the download that precedes the release. */
export function grantAccess(
  context: AccessContext,
  proofChanges: ProofChange[],
): Answer<OpenResponse> {
  const { body } = getCiphertext(context);
  if (body === null) return startDownload(context, proofChanges);
  const { response, write } = releaseHeader(context, proofChanges);
  return { response: { ...response, ciphertextBody: body.toString('base64url') }, write };
}

/** Step 8: counts the open. Storing the state `exhausted` also destroys the ciphertext. */
export function releaseHeader(
  context: AccessContext,
  proofChanges: ProofChange[],
): Answer<ReleaseResponse> {
  const openCount = context.secret.openCount + 1;
  const remainingOpens = context.secret.maxOpens - openCount;
  const state = remainingOpens === 0 ? 'exhausted' : 'active';
  return {
    response: {
      status: 'released',
      ciphertextHeader: getCiphertext(context).header,
      remainingOpens,
    },
    write: {
      result: 'opened',
      secretChanges: { state, openCount, lastOpenedAt: context.now },
      proofChanges,
    },
  };
}

function startDownload(context: AccessContext, proofChanges: ProofChange[]): Answer<OpenResponse> {
  const downloadToken = generateToken();
  const tokenChange = issueToken(
    context,
    'download',
    downloadToken,
    DOWNLOAD_TOKEN_LIFETIME_SECONDS,
  );
  return {
    response: { status: 'download_ready', downloadToken, sizeBytes: context.secret.sizeBytes },
    write: { result: 'download_ready', proofChanges: [...proofChanges, tokenChange] },
  };
}
