import type { SecretType } from './secret-types';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3_600;
export const SECONDS_PER_DAY = 86_400;

export const MIN_EXPIRY_SECONDS = 5 * SECONDS_PER_MINUTE;
export const MAX_EXPIRY_SECONDS = 365 * SECONDS_PER_DAY;
export const MAX_EXPIRY_HOURS = MAX_EXPIRY_SECONDS / SECONDS_PER_HOUR;
export const MAX_OPENS = 100;
export const EMAIL_RESEND_INTERVAL_SECONDS = 30;

export const MAX_CONTENT_BYTES: Record<SecretType, number> = {
  text: 262_144,
  credentials: 262_144,
  structured: 262_144,
  qr: 2_953,
  file: 22_020_096,
};

export const CONTENT_TOO_LARGE_MESSAGES: Record<SecretType, string> = {
  text: 'Text up to 256 KB. Send longer text as a file.',
  credentials: 'Credentials up to 256 KB',
  structured: 'Key–value data up to 256 KB',
  qr: 'QR codes up to 2,953 bytes',
  file: 'Files up to 21 MB',
};

/** Bytes that `ciphertextBody` may hold beyond the content: metadata, padding and the GCM tag. */
export const MAX_CIPHERTEXT_OVERHEAD_BYTES = 4_096;

export const MAX_TITLE_LENGTH = 80;
export const MAX_ENVELOPE_NOTE_LENGTH = 500;
export const MAX_TEMPLATE_NAME_LENGTH = 40;
export const MAX_LABEL_NAME_LENGTH = 24;
/** Applies to the names of organisations, security keys and devices. */
export const MAX_NAME_LENGTH = 60;
/** Applies to each of `ipAllow`, `labelIds` and `requireKeyIds`. */
export const MAX_LIST_LENGTH = 50;
