// The owner's and the submitter's side of an envelope, with real encryption.
import {
  decodeBase64Url,
  deriveAccessToken,
  encodeBase64Url,
  type SecretContent,
} from '@ebbkey/crypto';
import {
  generateEnvelopeKeyPair,
  sealLinkKey,
  unsealLinkKey,
  type EnvelopeKeyPair,
} from '@ebbkey/crypto/envelope';
import {
  formatLink,
  SECONDS_PER_DAY,
  type CreateEnvelopeRequest,
  type Envelope,
} from '@ebbkey/shared';
import { getBody, type TestResponse, type TestUser } from './api-client';
import { encryptSecret, webCrypto } from './secrets';
import { sendUpload, type Upload } from './uploads';

/** Defaults to a request for a password that expires in a day. */
export type EnvelopeOptions = Partial<CreateEnvelopeRequest>;

export interface TestEnvelope extends EnvelopeKeyPair {
  id: string;
  link: string;
  accessToken: string;
  owner: TestUser;
  /** As it was at creation; `getEnvelope` returns it as it is now. */
  envelope: Envelope;
}

export async function prepareEnvelope(options: EnvelopeOptions = {}) {
  const keyPair = await generateEnvelopeKeyPair(webCrypto);
  const request: CreateEnvelopeRequest = {
    requestKind: 'password',
    note: 'The staging database password, please',
    deviceName: 'iPhone',
    accessToken: await deriveAccessToken(webCrypto, keyPair.publicKey),
    expiresInSeconds: options.expiresAt === undefined ? SECONDS_PER_DAY : undefined,
    resultSettings: { expiryHours: 24, maxOpens: 3 },
    ...options,
  };
  return { keyPair, request };
}

export async function createEnvelope(
  owner: TestUser,
  options?: EnvelopeOptions,
): Promise<TestEnvelope> {
  const { keyPair, request } = await prepareEnvelope(options);
  const envelope: Envelope = getBody(await owner.request('POST', '/envelopes', request), 201);
  const link = formatLink('envelope', owner.api.origin, envelope.id, keyPair.publicKey);
  return { ...keyPair, id: envelope.id, link, accessToken: request.accessToken, owner, envelope };
}

export async function getEnvelope({ id, owner }: TestEnvelope): Promise<Envelope> {
  return getBody(await owner.request('GET', `/envelopes/${id}`), 200);
}

/** Prepares the request that submits `content`. */
export async function encryptResponse(
  { id, publicKey }: Pick<TestEnvelope, 'id' | 'publicKey'>,
  content?: SecretContent,
): Promise<Upload> {
  const secret = await encryptSecret({ content });
  const settings = {
    accessToken: await deriveAccessToken(webCrypto, publicKey),
    secretAccessToken: secret.accessToken,
    sealedLinkKey: encodeBase64Url(await sealLinkKey(publicKey, id, secret.linkKey)),
    ciphertextHeader: secret.settings.ciphertextHeader,
  };
  return { isFile: secret.isFile, settings, ciphertextBody: secret.ciphertextBody };
}

export async function submitResponse(
  envelope: Pick<TestEnvelope, 'id' | 'publicKey' | 'owner'>,
  content?: SecretContent,
): Promise<TestResponse> {
  const upload = await encryptResponse(envelope, content);
  return sendUpload(envelope.owner.api, `/submissions/${envelope.id}`, upload);
}

/** Approves the response and unseals its key. `openSecret` accepts the result. */
export async function approveEnvelope({ id, owner, privateKey }: TestEnvelope) {
  const approval = getBody(await owner.request('POST', `/envelopes/${id}/approve`), 200);
  const linkKey = await unsealLinkKey(privateKey, id, decodeBase64Url(approval.sealedLinkKey));
  const accessToken = await deriveAccessToken(webCrypto, linkKey);
  return { id: approval.secretId as string, owner, linkKey, accessToken };
}
