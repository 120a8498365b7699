import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange, { type Range } from 'range-parser';
import type { FileBody } from '../access/release';
import type { Database } from '../db/database';
import { FILE_CHUNK_BYTES, readFileChunk } from '../db/files';
import { createGoneError, HttpError } from './http-error';

const UNSATISFIABLE_RANGE = -1;
const MALFORMED_RANGE = -2;

/** Streams a file's `ciphertextBody`, or the one range of it that the request asks for. */
export function sendFileBody(
  reply: FastifyReply,
  database: Database,
  file: FileBody,
): FastifyReply {
  const requestedRange = getRequestedRange(reply, file.sizeBytes);
  const range = requestedRange ?? { start: 0, end: file.sizeBytes - 1 };
  if (requestedRange !== null) {
    void reply
      .code(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  // Without read-ahead, a slow client keeps one chunk in memory instead of two.
  const body = Readable.from(readRange(database, file.ciphertextId, range), {
    objectMode: false,
    highWaterMark: 0,
  });
  return reply
    .type('application/octet-stream')
    .headers({ 'accept-ranges': 'bytes', 'content-length': range.end - range.start + 1 })
    .send(body);
}

/** Returns `null` for the whole body. RFC 9110 lets a server ignore a `Range` that it cannot use. */
function getRequestedRange(reply: FastifyReply, sizeBytes: number): Range | null {
  const ranges = parseRange(sizeBytes, reply.request.headers.range ?? '');
  if (ranges === UNSATISFIABLE_RANGE) {
    void reply.header('content-range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'range_not_satisfiable', 'That range is outside the file');
  }
  if (ranges === MALFORMED_RANGE || ranges.type !== 'bytes' || ranges.length > 1) return null;
  return ranges[0] ?? null;
}

/** Fails if the file is destroyed meanwhile, which aborts a response that has started. */
async function* readRange(
  database: Database,
  ciphertextId: string,
  { start, end }: Range,
): AsyncGenerator<Buffer> {
  const firstIndex = Math.floor(start / FILE_CHUNK_BYTES);
  const lastIndex = Math.floor(end / FILE_CHUNK_BYTES);
  for (let chunkIndex = firstIndex; chunkIndex <= lastIndex; chunkIndex += 1) {
    const chunk = await readFileChunk(database, ciphertextId, chunkIndex);
    if (chunk === null) throw createGoneError();
    const chunkOffset = chunkIndex * FILE_CHUNK_BYTES;
    yield chunk.subarray(Math.max(start - chunkOffset, 0), end + 1 - chunkOffset);
  }
}
