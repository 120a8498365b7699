import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const ATTESTED_DATA_FLAG = 0x40;
const AAGUID = Buffer.alloc(16);

type CborValue = Parameters<typeof isoCBOR.encode>[0];

interface CeremonyOverrides {
  origin?: string;
  signatureCount?: number;
}

interface RegistrationOverrides extends CeremonyOverrides {
  format?: string;
  attestationStatement?: Map<string, CborValue>;
}

function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** A browser at `origin` with one ES256 security key that has no PIN. */
export function createSoftwareAuthenticator(origin: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(32);
  const id = credentialId.toString('base64url');
  const credentialFields = { id, rawId: id, type: 'public-key', clientExtensionResults: {} };
  let lastSignatureCount = 0;

  function encodeCoseKey(): Uint8Array {
    const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
    // RFC 9053: key type EC2, algorithm ES256, curve P-256, then the coordinates.
    return isoCBOR.encode(
      new Map<number, CborValue>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]),
    );
  }

  function encodeAuthenticatorData(flags: number, signatureCount: number): Buffer {
    const data = Buffer.concat([hashSha256(new URL(origin).hostname), Buffer.alloc(5)]);
    data.writeUInt8(flags, 32);
    data.writeUInt32BE(signatureCount, 33);
    return data;
  }

  function encodeClientData(
    type: string,
    challenge: unknown,
    overrides: CeremonyOverrides,
  ): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: overrides.origin ?? origin }));
  }

  function createCredential(
    options: { challenge?: unknown },
    overrides: RegistrationOverrides = {},
  ) {
    const authenticatorData = Buffer.concat([
      encodeAuthenticatorData(USER_PRESENT_FLAG | ATTESTED_DATA_FLAG, 0),
      AAGUID,
      Buffer.from([0, credentialId.length]),
      credentialId,
      encodeCoseKey(),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, CborValue>([
        ['fmt', overrides.format ?? 'none'],
        ['attStmt', overrides.attestationStatement ?? new Map()],
        ['authData', authenticatorData],
      ]),
    );
    const clientData = encodeClientData('webauthn.create', options.challenge, overrides);
    return {
      ...credentialFields,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        attestationObject: Buffer.from(attestationObject).toString('base64url'),
        transports: ['usb'],
      },
    };
  }

  function createAssertion(options: { challenge?: unknown }, overrides: CeremonyOverrides = {}) {
    lastSignatureCount = overrides.signatureCount ?? lastSignatureCount + 1;
    const authenticatorData = encodeAuthenticatorData(USER_PRESENT_FLAG, lastSignatureCount);
    const clientData = encodeClientData('webauthn.get', options.challenge, overrides);
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
    return {
      ...credentialFields,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      },
    };
  }

  return { createCredential, createAssertion };
}
