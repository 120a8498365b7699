import { generateRandomBytes, type WebCrypto } from '@ebbkey/crypto';

const PASSWORD_LENGTH = 20;
// 64 characters in all, so that a random byte selects one without bias. 0, O, 1, I and l are left out.
const CHARACTER_CLASSES = [
  'abcdefghijkmnopqrstuvwxyz',
  'ABCDEFGHJKLMNPQRSTUVWXYZ',
  '23456789',
  '#%+-=?@',
];
const ALPHABET = CHARACTER_CLASSES.join('');

/** Returns about 120 bits of entropy, with at least one character of each class. */
export function generatePassword(webCrypto: WebCrypto): string {
  const characters = Array.from(generateRandomBytes(webCrypto, PASSWORD_LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  );
  const hasEveryClass = CHARACTER_CLASSES.every((characterClass) =>
    characters.some((character) => characterClass.includes(character)),
  );
  return hasEveryClass ? characters.join('') : generatePassword(webCrypto);
}
