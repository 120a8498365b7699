import type * as z from 'zod';
import type { KeyValueStore } from '../platform';
import { createJsonEntry, type JsonEntry } from './json-entry';

/** The server holds the original of every cached value, so a storage failure is only logged. */
export interface CacheEntry<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => void;
}

export interface AccountCache {
  createEntry: <Value>(name: string, schema: z.ZodType<Value>) => CacheEntry<Value>;
  /** Removes every entry, and ignores writes from requests that are still in flight. */
  clearEntries: () => Promise<void>;
}

/** `keyPrefix` identifies the instance and the user, so one account never reads another's cache. */
export function createAccountCache(cacheStore: KeyValueStore, keyPrefix: string): AccountCache {
  const entries: Pick<JsonEntry<unknown>, 'remove'>[] = [];
  let isCleared = false;

  return {
    createEntry: (name, schema) => {
      const entry = createJsonEntry(cacheStore, `${keyPrefix}.${name}`, schema);
      entries.push(entry);
      return {
        read: () => entry.read().catch(logCacheError),
        write: (value) => {
          if (!isCleared) entry.write(value).catch(logCacheError);
        },
      };
    },
    clearEntries: async () => {
      isCleared = true;
      await Promise.all(entries.map((entry) => entry.remove()));
    },
  };
}

function logCacheError(error: unknown): null {
  console.warn('cacheStore access failed', error);
  return null;
}
