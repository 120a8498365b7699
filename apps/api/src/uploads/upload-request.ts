import type { Readable } from 'node:stream';
import type { Multipart } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { createMalformedRequestError } from '../http/http-error';
import { parseInput } from '../http/validation';

const MULTIPART_LIMITS = {
  fields: 1,
  fieldSize: 64 * 1024,
  files: 1,
  // At its own limit the parser would skip the rest of the file before reporting it.
  fileSize: Infinity,
};
const MULTIPART_LAYOUT = 'expected the JSON field settings, then the file ciphertextBody';

/** The two encodings of a request that carries ciphertext. */
export interface UploadSchemas<Settings> {
  /** The JSON body. */
  json: z.ZodType<Settings & { ciphertextBody: string }>;
  /** The multipart field `settings`, which precedes the file part `ciphertextBody`. */
  settings: z.ZodType<Settings>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Takes the place of `schema.body`, which cannot describe a streamed body. */
    uploadSchemas?: UploadSchemas<unknown>;
  }
}

/** The decoded field of a JSON body, or the unread file part of a multipart body. */
export type BodySource = Buffer | AsyncIterable<Buffer>;

export interface UploadRequest<Settings> {
  settings: Settings;
  source: BodySource;
}

/** Reads and validates the settings, so that a request can be refused before its file is read. */
export async function readUploadRequest<Settings>(
  request: FastifyRequest,
  schemas: UploadSchemas<Settings>,
): Promise<UploadRequest<Settings>> {
  if (!request.isMultipart()) {
    const settings = parseInput(schemas.json, request.body);
    return { settings, source: Buffer.from(settings.ciphertextBody, 'base64url') };
  }
  const { settings, source } = await readMultipart(request).catch(() => {
    throw createMalformedRequestError(MULTIPART_LAYOUT);
  });
  return { settings: parseInput(schemas.settings, settings), source };
}

async function readMultipart(request: FastifyRequest): Promise<UploadRequest<unknown>> {
  const parts: AsyncIterator<Multipart, undefined> = request.parts({ limits: MULTIPART_LIMITS });
  const { value: field } = await parts.next();
  if (field?.type !== 'field' || field.fieldname !== 'settings') {
    throw new TypeError('the first part must be the field settings');
  }
  const { value: file } = await parts.next();
  if (file?.type !== 'file' || file.fieldname !== 'ciphertextBody') {
    throw new TypeError('the second part must be the file ciphertextBody');
  }
  // The parser has already decoded a field whose content type is application/json.
  const settings: unknown = typeof field.value === 'string' ? JSON.parse(field.value) : field.value;
  return { settings, source: readFilePart(file.file, parts) };
}

/** Ends normally only if the request is complete and the file is its last part. */
async function* readFilePart(
  file: Readable,
  parts: AsyncIterator<Multipart>,
): AsyncGenerator<Buffer> {
  try {
    yield* file;
    if ((await parts.next()).done) return;
  } catch {
    throw createMalformedRequestError('ciphertextBody: the upload is incomplete');
  }
  throw createMalformedRequestError(MULTIPART_LAYOUT);
}
