import { decodeBase64Url, deriveAccessToken } from '@ebbkey/crypto';
import {
  generateEnvelopeKeyPair,
  unsealLinkKey,
  type EnvelopeKeyPair,
} from '@ebbkey/crypto/envelope';
import {
  envelopeSchema,
  formatLink,
  type ApproveEnvelopeResponse,
  type CreateEnvelopeRequest,
  type Envelope,
  type EnvelopeFilter,
} from '@ebbkey/shared';
import { createAccessTransport } from '../api/access-transport';
import { listItems, listPendingEnvelopes } from '../api/lists';
import { needsPrivateKey } from '../envelope-state';
import { describeMissingKey } from '../format/envelopes';
import { toEnvelopeSettings, type EnvelopeFormValues } from '../forms/envelope-form';
import {
  ignoreNotFound,
  UserFacingError,
  ApiError,
  createSecretOpener,
  type OpenedSecret,
} from '../open';
import { createCollection, type Collection } from '../stores/collection';
import { createCompleteList, type PagedList } from '../stores/paged-list';
import type { SessionContext } from './context';
import type { EnvelopeKeyStore } from './envelope-keys';

export interface CreatedEnvelope {
  envelope: Envelope;
  link: string;
}

export interface EnvelopesService extends Collection<Envelope, EnvelopeFilter> {
  /** The envelopes that await approval, whatever the filter. */
  pending: PagedList<Envelope>;
  /** `values` must have passed `validateEnvelopeForm`. A retry with the same object is idempotent. */
  createEnvelope: (values: EnvelopeFormValues) => Promise<CreatedEnvelope>;
  /** Resolves with `null` if this device does not hold the envelope's key pair. */
  getEnvelopeLink: (id: string) => Promise<string | null>;
  /** Approves the envelope if it is pending, then uses one open to decrypt its response. */
  openResponse: (envelope: Envelope) => Promise<OpenedSecret>;
  rejectEnvelope: (id: string) => Promise<void>;
  deleteEnvelope: (id: string) => Promise<void>;
}

export function createEnvelopesService(
  context: SessionContext,
  keyStore: EnvelopeKeyStore,
): EnvelopesService {
  const { instanceUrl, sendRequest } = context;
  const { webCrypto, deviceName } = context.platform;
  const unconfirmedKeyPairs = new WeakMap<EnvelopeFormValues, EnvelopeKeyPair>();
  const collection = createCollection<Envelope, EnvelopeFilter>({
    fetchPage: async (query) => {
      const page = await listItems<Envelope>(sendRequest, '/envelopes', query);
      await Promise.all(page.items.map(deleteUnneededKeyPair));
      return page;
    },
    fetchItem: async (id) => {
      const envelope = await sendRequest<Envelope>('GET', `/envelopes/${encodeURIComponent(id)}`);
      await deleteUnneededKeyPair(envelope);
      return envelope;
    },
    matchesFilter: (envelope, { state }) => state === undefined || state === envelope.state,
    cacheEntry: context.cache.createEntry('envelopes', envelopeSchema.array()),
  });
  const pending = createCompleteList(() => listPendingEnvelopes(sendRequest));
  collection.itemStore.subscribe(() => void pending.refreshList());

  async function deleteUnneededKeyPair(envelope: Envelope): Promise<void> {
    if (!needsPrivateKey(envelope)) await keyStore.deleteKeyPair(envelope.id);
  }

  async function createEnvelope(values: EnvelopeFormValues): Promise<CreatedEnvelope> {
    const keyPair = unconfirmedKeyPairs.get(values) ?? (await generateEnvelopeKeyPair(webCrypto));
    unconfirmedKeyPairs.set(values, keyPair);
    const accessToken = await deriveAccessToken(webCrypto, keyPair.publicKey);
    const body: CreateEnvelopeRequest = { ...toEnvelopeSettings(values), accessToken, deviceName };
    const envelope = await sendRequest<Envelope>('POST', '/envelopes', { body });
    // The link is returned only once the key that decrypts its response is stored.
    await keyStore.writeKeyPair(envelope.id, keyPair);
    unconfirmedKeyPairs.delete(values);
    collection.setItem(envelope.id, envelope);
    return { envelope, link: formatLink('envelope', instanceUrl, envelope.id, keyPair.publicKey) };
  }

  async function openResponse(envelope: Envelope): Promise<OpenedSecret> {
    const { id } = envelope;
    const keyPair = await keyStore.readKeyPair(id);
    if (keyPair === null) throw new UserFacingError(describeMissingKey(envelope));
    try {
      return await approveAndDecrypt(id, keyPair);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new UserFacingError('This response can’t be decrypted. Send a new envelope.', {
        cause: error,
      });
    } finally {
      // A failed refresh must not discard content whose open has already been used.
      await Promise.allSettled([collection.refreshItem(id)]);
    }
  }

  async function approveAndDecrypt(
    id: string,
    { privateKey }: EnvelopeKeyPair,
  ): Promise<OpenedSecret> {
    const { secretId, sealedLinkKey } = await sendRequest<ApproveEnvelopeResponse>(
      'POST',
      `/envelopes/${id}/approve`,
    );
    const linkKey = await unsealLinkKey(privateKey, id, decodeBase64Url(sealedLinkKey));
    const transport = createAccessTransport(sendRequest);
    const result = await createSecretOpener({
      transport,
      webCrypto,
      secretId,
      linkKey,
    }).openSecret();
    if (result.status !== 'opened') {
      throw new Error(`an envelope's secret must need no proof, got proofType ${result.proofType}`);
    }
    return result;
  }

  return {
    ...collection,
    pending,
    createEnvelope,
    openResponse,
    getEnvelopeLink: async (id) => {
      const keyPair = await keyStore.readKeyPair(id);
      return keyPair === null ? null : formatLink('envelope', instanceUrl, id, keyPair.publicKey);
    },
    rejectEnvelope: async (id) => {
      collection.setItem(id, await sendRequest<Envelope>('POST', `/envelopes/${id}/reject`));
      await keyStore.deleteKeyPair(id);
    },
    deleteEnvelope: async (id) => {
      await sendRequest('DELETE', `/envelopes/${id}`).catch(ignoreNotFound);
      collection.setItem(id, null);
      await keyStore.deleteKeyPair(id);
    },
  };
}
