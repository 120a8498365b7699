export const INVALID_PIN_MESSAGE = 'A PIN is 4 to 12 digits';
export const INVALID_EMAIL_CODE_MESSAGE = 'The code is 6 digits';

/** Applies NFKC, then removes whitespace, hyphens and the invisible marks that pasting adds. */
function normalizeDigits(input: string): string {
  return input.normalize('NFKC').replace(/[\s\u200b-\u2015\u202a-\u202e\u2060-\u2069-]/g, '');
}

/** Returns the canonical PIN, or `null` unless `input` normalises to 4 to 12 ASCII digits. */
export function parsePin(input: string): string | null {
  const digits = normalizeDigits(input);
  return /^\d{4,12}$/.test(digits) ? digits : null;
}

/** Returns the canonical email code, or `null` unless `input` normalises to 6 ASCII digits. */
export function parseEmailCode(input: string): string | null {
  const digits = normalizeDigits(input);
  return /^\d{6}$/.test(digits) ? digits : null;
}
