import { encodeUtf8, type Bytes, type SecretContent } from '@ebbkey/crypto';
import { isHttpUrl, sanitizeFileName } from '@ebbkey/shared/core';

export interface ContentField {
  name: string;
  value: string;
  /** A `password` is masked until shown, and only a `link` may be rendered as one. */
  kind: 'text' | 'password' | 'link';
}

/** Always save it as `application/octet-stream`, so that nothing renders it. */
export interface ContentFile {
  fileName: string;
  bytes: Bytes;
}

/** Returns the fields to show, each with its own Copy. A file or a QR code has none. */
export function listContentFields(content: SecretContent): ContentField[] {
  switch (content.type) {
    case 'text':
      return [{ name: 'Text', value: content.text, kind: 'text' }];
    case 'credentials': {
      const { username, password, url, note } = content.credentials;
      const fields: ContentField[] = [
        { name: 'Username', value: username, kind: 'text' },
        { name: 'Password', value: password, kind: 'password' },
        { name: 'URL', value: url, kind: isHttpUrl(url) ? 'link' : 'text' },
        { name: 'Note', value: note, kind: 'text' },
      ];
      return fields.filter(({ value }) => value !== '');
    }
    case 'structured':
      return content.entries.map(({ key, value }) => ({ name: key, value, kind: 'text' }));
    case 'qr':
    case 'file':
      return [];
  }
}

export function toContentFile(content: SecretContent): ContentFile {
  switch (content.type) {
    case 'text':
      return { fileName: 'secret.txt', bytes: encodeUtf8(content.text) };
    case 'credentials':
      return { fileName: 'credentials.json', bytes: encodeJson(content.credentials) };
    case 'structured':
      return { fileName: 'data.json', bytes: encodeJson(content.entries) };
    case 'qr':
      return { fileName: 'qr-code.txt', bytes: content.bytes };
    case 'file':
      return { fileName: sanitizeFileName(content.fileName), bytes: content.bytes };
  }
}

function encodeJson(value: unknown): Bytes {
  return encodeUtf8(`${JSON.stringify(value, null, 2)}\n`);
}
