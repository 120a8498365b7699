import { expect, it } from 'vitest';
import { createSoftwareAuthenticator } from '../../test/software-authenticator';
import { hasAttestationCertificate } from './attestation';

const authenticator = createSoftwareAuthenticator('https://ebbkey.test');

it.each([
  [false, 'none', []],
  [false, 'packed', ['sig']],
  [true, 'packed', ['sig', 'x5c']],
  [true, 'android-key', ['sig', 'x5c']],
  [true, 'android-safetynet', ['response']],
])('returns %s for the format %s with the fields %j', (expected, format, fieldNames) => {
  const attestationStatement = new Map(fieldNames.map((name) => [name, new Uint8Array(1)]));
  const { response } = authenticator.createCredential({}, { format, attestationStatement });
  expect(hasAttestationCertificate(response.attestationObject)).toBe(expected);
});
