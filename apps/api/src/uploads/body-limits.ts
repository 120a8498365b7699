import {
  CONTENT_TOO_LARGE_MESSAGES,
  MAX_CIPHERTEXT_OVERHEAD_BYTES,
  MAX_CONTENT_BYTES,
  type SecretType,
} from '@ebbkey/shared';
import { BYTES_PER_MEBIBYTE } from '../config';
import { getStoredFileBytes } from '../db/files';
import type { ApiDependencies } from '../dependencies';
import { createMalformedRequestError, HttpError } from '../http/http-error';

const GCM_TAG_BYTES = 16;
const MEBIBYTES_PER_GIBIBYTE = 1024;

export function assertMaxBodySize(type: SecretType, sizeBytes: number): void {
  if (sizeBytes > MAX_CONTENT_BYTES[type] + MAX_CIPHERTEXT_OVERHEAD_BYTES) {
    throw new HttpError(413, 'too_large', CONTENT_TOO_LARGE_MESSAGES[type]);
  }
}

export function assertMinBodySize(sizeBytes: number): void {
  if (sizeBytes < GCM_TAG_BYTES) {
    throw createMalformedRequestError(`ciphertextBody: expected at least ${GCM_TAG_BYTES} bytes`);
  }
}

/** Passes `source` through, and fails as soon as it exceeds the limit for files. */
export async function* limitFileSize(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  for await (const bytes of source) {
    sizeBytes += bytes.length;
    assertMaxBodySize('file', sizeBytes);
    yield bytes;
  }
}

export interface QuotaAccount {
  ownerId: string;
  /** Who reads the refusal. */
  uploader: 'owner' | 'submitter';
}

export async function assertFileQuota(
  { config, database }: ApiDependencies,
  { ownerId, uploader }: QuotaAccount,
): Promise<void> {
  if ((await getStoredFileBytes(database, ownerId)) <= config.fileQuotaBytes) return;
  const quota = formatQuota(config.fileQuotaBytes);
  const message =
    uploader === 'owner'
      ? `This file would exceed your ${quota} file quota. Delete a file to make room.`
      : `This file would exceed the ${quota} file quota of the person who asked for it. Ask them to make room.`;
  throw new HttpError(422, 'quota_exceeded', message);
}

/** Uses the units of "Files up to 21 MB", which are binary. */
function formatQuota(quotaBytes: number): string {
  const mebibytes = quotaBytes / BYTES_PER_MEBIBYTE;
  const gibibytes = mebibytes / MEBIBYTES_PER_GIBIBYTE;
  return Number.isInteger(gibibytes) ? `${gibibytes} GB` : `${mebibytes} MB`;
}
