import { describe, expect, it } from 'vitest';
import { generatePassword } from './password-generator';

describe('generatePassword', () => {
  const passwords = Array.from({ length: 500 }, () => generatePassword(crypto));

  it.each([/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/, /^.{20}$/])('always matches %s', (pattern) => {
    expect(passwords.filter((password) => !pattern.test(password))).toEqual([]);
  });

  it('draws from 64 characters, which a byte selects without bias', () => {
    expect(new Set(passwords.join('')).size).toBe(64);
  });
});
