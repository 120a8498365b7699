import { userSchema } from '@ebbkey/shared';
import * as z from 'zod';
import { createRequestSender } from '../api/http';
import { listPendingEnvelopes } from '../api/lists';
import type { KeyValueStore } from '../platform';
import { createJsonEntry, type JsonEntry } from '../stores/json-entry';

export const SESSION_STORAGE_KEY = 'ebbkey.v1.session';

const storedSessionSchema = z.object({
  instanceUrl: z.string(),
  sessionToken: z.string(),
  user: userSchema,
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export function createSessionEntry(secureStore: KeyValueStore): JsonEntry<StoredSession> {
  return createJsonEntry(secureStore, SESSION_STORAGE_KEY, storedSessionSchema);
}

/** For background tasks, which run without a client. Resolves with no ids when signed out. */
export async function listPendingEnvelopeIds(secureStore: KeyValueStore): Promise<string[]> {
  const storedSession = await createSessionEntry(secureStore).read();
  if (storedSession === null) return [];
  const envelopes = await listPendingEnvelopes(createRequestSender(storedSession));
  return envelopes.map(({ id }) => id);
}
