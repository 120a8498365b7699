import { decodeBase64Url, encodeBase64Url } from '@ebbkey/crypto';
import type { EnvelopeKeyPair } from '@ebbkey/crypto/envelope';
import * as z from 'zod';
import { createJsonEntry, type JsonEntry } from '../stores/json-entry';
import type { SessionContext } from './context';

const storedKeyPairSchema = z.object({ publicKey: z.string(), privateKey: z.string() });

/** Key pairs in the secure store, per instance, user and envelope. They outlive a sign-out. */
export interface EnvelopeKeyStore {
  readKeyPair: (envelopeId: string) => Promise<EnvelopeKeyPair | null>;
  writeKeyPair: (envelopeId: string, keyPair: EnvelopeKeyPair) => Promise<void>;
  deleteKeyPair: (envelopeId: string) => Promise<void>;
}

export function createEnvelopeKeyStore({
  platform,
  storageKeyPrefix,
}: SessionContext): EnvelopeKeyStore {
  // Every list refresh reports the same finished envelopes, and secure-store calls are slow.
  const deletedIds = new Set<string>();

  function getEntry(envelopeId: string): JsonEntry<z.infer<typeof storedKeyPairSchema>> {
    const key = `${storageKeyPrefix}.envelope-key.${envelopeId}`;
    return createJsonEntry(platform.secureStore, key, storedKeyPairSchema);
  }

  return {
    readKeyPair: async (envelopeId) => {
      const stored = await getEntry(envelopeId).read();
      if (stored === null) return null;
      return {
        publicKey: decodeBase64Url(stored.publicKey),
        privateKey: decodeBase64Url(stored.privateKey),
      };
    },
    writeKeyPair: (envelopeId, { publicKey, privateKey }) =>
      getEntry(envelopeId).write({
        publicKey: encodeBase64Url(publicKey),
        privateKey: encodeBase64Url(privateKey),
      }),
    deleteKeyPair: async (envelopeId) => {
      if (deletedIds.has(envelopeId)) return;
      await getEntry(envelopeId).remove();
      deletedIds.add(envelopeId);
    },
  };
}
