import { decodeUtf8, encodeUtf8 } from './encoding';
import type { Bytes } from './web-crypto';

export interface Credentials {
  username: string;
  password: string;
  url: string;
  note: string;
}

export interface StructuredEntry {
  key: string;
  value: string;
}

export interface FileContent {
  type: 'file';
  bytes: Bytes;
  /** As the sender gave it; pass it through `sanitizeFileName` before showing or saving it. */
  fileName: string;
  mimeType: string;
}

export type SecretContent =
  | { type: 'text'; text: string }
  | { type: 'credentials'; credentials: Credentials }
  | { type: 'structured'; entries: StructuredEntry[] }
  | { type: 'qr'; bytes: Bytes }
  | FileContent;

/** Returns the `content` bytes of the plaintext, to which `MAX_CONTENT_BYTES` applies. */
export function serializeContent(content: SecretContent): Bytes {
  switch (content.type) {
    case 'text':
      return encodeUtf8(content.text);
    case 'credentials':
      return encodeUtf8(
        JSON.stringify(content.credentials, ['username', 'password', 'url', 'note']),
      );
    case 'structured':
      return encodeUtf8(JSON.stringify(content.entries, ['key', 'value']));
    case 'qr':
    case 'file':
      return content.bytes;
  }
}

/**
 * Reverses {@link serializeContent}. The sender controls both arguments, so every field is checked.
 * @throws if `metadata` or `bytes` does not have the shape that `metadata.type` requires.
 */
export function parseContent(metadata: unknown, bytes: Bytes): SecretContent {
  const type = readString(metadata, 'type');
  switch (type) {
    case 'text':
      return { type, text: decodeUtf8(bytes) };
    case 'credentials':
      return { type, credentials: parseCredentials(JSON.parse(decodeUtf8(bytes))) };
    case 'structured':
      return { type, entries: parseEntries(JSON.parse(decodeUtf8(bytes))) };
    case 'qr':
      return { type, bytes };
    case 'file':
      return {
        type,
        bytes,
        fileName: readString(metadata, 'fileName'),
        mimeType: readString(metadata, 'mimeType'),
      };
    default:
      throw new TypeError(`metadata.type must be a secret type, got "${type}"`);
  }
}

function parseCredentials(json: unknown): Credentials {
  return {
    username: readString(json, 'username'),
    password: readString(json, 'password'),
    url: readString(json, 'url'),
    note: readString(json, 'note'),
  };
}

function parseEntries(json: unknown): StructuredEntry[] {
  if (!Array.isArray(json)) throw new TypeError(`entries must be an array, got ${typeof json}`);
  return json.map((entry) => ({
    key: readString(entry, 'key'),
    value: readString(entry, 'value'),
  }));
}

function readString(json: unknown, propertyName: string): string {
  const value = (json as Record<string, unknown> | null)?.[propertyName];
  if (typeof value !== 'string') {
    throw new TypeError(`${propertyName} must be a string, got ${typeof value}`);
  }
  return value;
}
