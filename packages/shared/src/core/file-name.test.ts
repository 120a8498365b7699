import { describe, expect, it } from 'vitest';
import { sanitizeFileName } from './file-name';

describe('sanitizeFileName', () => {
  it.each([
    ['<b>résumé.html', '<b>résumé.html'],
    ['../a\u202Efdp.exe', 'afdp.exe'],
    ['C:\\Users\\a\\key.pem', 'key.pem'],
    ['a\r\n.txt', 'a.txt'],
    ['.env', '.env'],
    ['..', 'file'],
    ['directory/', 'file'],
  ])('turns %j into %j', (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
  });
});
