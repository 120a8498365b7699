import DataLoader from 'dataloader';
import { definePreparedQuery, type Queryable } from './database';

/** Bounds the size of one result, whose rows can each hold 256 KiB of ciphertext. */
const MAX_BATCH_SIZE = 32;

/**
 * Returns a function that reads one key's row. Calls in the same turn of the event loop share one
 * query, because a round trip costs more than its rows. Nothing is cached: each query starts after
 * the calls that it answers. `readRows` returns one entry per key, in the order of `keys`.
 */
export function defineBatchedRead<Key, Row>(
  readRows: (database: Queryable, keys: readonly Key[]) => Promise<Row[]>,
): (database: Queryable, key: Key) => Promise<Row> {
  const getLoader = definePreparedQuery(
    (database) =>
      new DataLoader<Key, Row>((keys) => readRows(database, keys), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (database, key) => getLoader(database).load(key);
}
