// The owner's and the recipient's side of the protocol, with real encryption.
import { webcrypto } from 'node:crypto';
import {
  deriveAccessToken,
  derivePinProof,
  encodeBase64Url,
  encryptContent,
  generateLinkKey,
  type Bytes,
  type SecretContent,
  type WebCrypto,
} from '@ebbkey/crypto';
import {
  formatLink,
  SECONDS_PER_DAY,
  type AccessEvent,
  type AccessResult,
  type OpenRequest,
  type Secret,
  type SecretSettings,
} from '@ebbkey/shared';
import { getBody, type RequestOptions, type TestResponse, type TestUser } from './api-client';
import { sendUpload, type Upload } from './uploads';

export const webCrypto = webcrypto as WebCrypto;
export const DEFAULT_CONTENT = { type: 'text', text: 'correct horse battery staple' } as const;

/** Defaults to a one-time text secret that expires in a day. */
export interface SecretOptions extends Partial<
  Omit<SecretSettings, 'type' | 'accessToken' | 'ciphertextHeader' | 'pinProof'>
> {
  content?: SecretContent;
  pin?: string;
}

export interface EncryptedSecret extends Upload {
  linkKey: Bytes;
  accessToken: string;
}

export interface TestSecret extends EncryptedSecret {
  id: string;
  link: string;
  owner: TestUser;
  /** As it was at creation; `getSecret` returns it as it is now. */
  secret: Secret;
}

export type Proofs = Omit<OpenRequest, 'accessToken' | 'pinProof'> & { pin?: string };

/** Prepares the request that creates a secret. */
export async function encryptSecret(options: SecretOptions = {}): Promise<EncryptedSecret> {
  const { content = DEFAULT_CONTENT, pin, ...overrides } = options;
  const linkKey = generateLinkKey(webCrypto);
  const accessToken = await deriveAccessToken(webCrypto, linkKey);
  const { header, body } = await encryptContent(webCrypto, linkKey, content);
  const settings = {
    type: content.type,
    accessToken,
    ciphertextHeader: encodeBase64Url(header),
    pinProof: pin && (await derivePinProof(webCrypto, linkKey, pin)),
    maxOpens: 1,
    expiresInSeconds: overrides.expiresAt === undefined ? SECONDS_PER_DAY : undefined,
    ...overrides,
  };
  const isFile = content.type === 'file';
  return { linkKey, accessToken, settings, isFile, ciphertextBody: Buffer.from(body.buffer) };
}

export async function createSecret(owner: TestUser, options?: SecretOptions): Promise<TestSecret> {
  const encrypted = await encryptSecret(options);
  const secret: Secret = getBody(await sendUpload(owner, '/secrets', encrypted), 201);
  const link = formatLink('secret', owner.api.origin, secret.id, encrypted.linkKey);
  return { ...encrypted, id: secret.id, link, owner, secret };
}

type OwnedSecret = Pick<TestSecret, 'id' | 'owner'>;

export async function getSecret({ id, owner }: OwnedSecret): Promise<Secret> {
  return getBody(await owner.request('GET', `/secrets/${id}`), 200);
}

export async function setSecretState(
  { id, owner }: OwnedSecret,
  state: 'locked' | 'active',
): Promise<Secret> {
  return getBody(await owner.request('PATCH', `/secrets/${id}`, { state }), 200);
}

export async function deleteSecret({ id, owner }: OwnedSecret): Promise<void> {
  getBody(await owner.request('DELETE', `/secrets/${id}`), 204);
}

/** Newest first. */
export async function listEvents({ id, owner }: OwnedSecret): Promise<AccessEvent[]> {
  return getBody(await owner.request('GET', `/secrets/${id}/events?limit=200`), 200).items;
}

/** Oldest first. */
export async function listResults(secret: OwnedSecret): Promise<AccessResult[]> {
  return (await listEvents(secret)).map((event) => event.result).reverse();
}

export function checkSecret(
  { id, owner, accessToken }: TestSecret,
  options?: RequestOptions,
): Promise<TestResponse> {
  return owner.api.request('POST', `/access/${id}/check`, { accessToken }, options);
}

/** Sends one `open` request without a session. */
export async function openSecret(
  { id, owner, accessToken, linkKey }: Pick<TestSecret, 'id' | 'owner' | 'accessToken' | 'linkKey'>,
  { pin, ...proofs }: Proofs = {},
  options?: RequestOptions,
): Promise<TestResponse> {
  const pinProof = pin && (await derivePinProof(webCrypto, linkKey, pin));
  return owner.api.request(
    'POST',
    `/access/${id}/open`,
    { accessToken, pinProof, ...proofs },
    options,
  );
}
