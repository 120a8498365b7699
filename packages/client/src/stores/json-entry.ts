import type * as z from 'zod';
import type { KeyValueStore } from '../platform';

/** One JSON value in a key-value store. */
export interface JsonEntry<Value> {
  /** Resolves with `null` if the entry is missing or does not match its schema. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export function createJsonEntry<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): JsonEntry<Value> {
  return {
    read: async () => {
      const json = await store.getItem(key);
      return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
    },
    write: (value) => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  };
}
