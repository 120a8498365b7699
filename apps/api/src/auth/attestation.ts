import { decodeAttestationObject } from '@simplewebauthn/server/helpers';

/**
 * Registration asks for no attestation and refuses a certificate. Given one, the WebAuthn library
 * may download the revocation list that it names, from an address that the client chose.
 *
 * @param attestationObject CBOR as base64url.
 */
export function hasAttestationCertificate(attestationObject: string): boolean {
  const attestation = decodeAttestationObject(Buffer.from(attestationObject, 'base64url'));
  const format = attestation.get('fmt');
  const isSelfSigned = format === 'packed' && attestation.get('attStmt').get('x5c') === undefined;
  return format !== 'none' && !isSelfSigned;
}
