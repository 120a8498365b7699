import {
  serializeContent,
  type Credentials,
  type FileContent,
  type SecretContent,
} from '@ebbkey/crypto';
import {
  CONTENT_TOO_LARGE_MESSAGES,
  MAX_CONTENT_BYTES,
  type RequestKind,
} from '@ebbkey/shared/core';

/** The form's fields. Each request kind uses only some of them. */
export interface Draft extends Credentials {
  file: File | null;
}

export const EMPTY_DRAFT: Draft = { username: '', password: '', url: '', note: '', file: null };

/** A draft that cannot be sent. `message` is fit to show to a user. */
export class DraftError extends Error {}

/** Needs no read of the file, so it can run as soon as one is chosen. */
export function findFileSizeError(file: File | null): string | null {
  return file !== null && file.size > MAX_CONTENT_BYTES.file
    ? CONTENT_TOO_LARGE_MESSAGES.file
    : null;
}

/** @throws DraftError if the draft is empty, too large or an unreadable file. */
export async function readDraft(requestKind: RequestKind, draft: Draft): Promise<SecretContent> {
  const { file, ...credentials } = draft;
  switch (requestKind) {
    case 'password':
      if (draft.password === '') throw new DraftError('Enter the password');
      return assertWithinLimit({ type: 'text', text: draft.password });
    case 'credentials':
      if (Object.values(credentials).every((value) => value === '')) {
        throw new DraftError('Fill in at least one field');
      }
      return assertWithinLimit({ type: 'credentials', credentials });
    case 'file':
      return readFile(file);
  }
}

function assertWithinLimit(content: SecretContent): SecretContent {
  if (serializeContent(content).length > MAX_CONTENT_BYTES[content.type]) {
    throw new DraftError(CONTENT_TOO_LARGE_MESSAGES[content.type]);
  }
  return content;
}

async function readFile(file: File | null): Promise<FileContent> {
  if (file === null) throw new DraftError('Choose a file to send');
  const sizeError = findFileSizeError(file);
  if (sizeError !== null) throw new DraftError(sizeError);

  const buffer = await file.arrayBuffer().catch(() => {
    throw new DraftError('That file can’t be read. It may have moved or changed; choose it again.');
  });
  return { type: 'file', bytes: new Uint8Array(buffer), fileName: file.name, mimeType: file.type };
}
