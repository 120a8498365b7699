const CONTROL_AND_DIRECTION_MARKS = /[\p{Cc}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const DEFAULT_FILE_NAME = 'file';

/** Returns the last path segment of an untrusted `fileName`, without control or direction marks. */
export function sanitizeFileName(fileName: string): string {
  const baseName = fileName
    .replace(CONTROL_AND_DIRECTION_MARKS, '')
    .replace(/^.*[/\\]/s, '')
    .trim();
  return /^\.*$/.test(baseName) ? DEFAULT_FILE_NAME : baseName;
}
