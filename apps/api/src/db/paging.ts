import type { Page, PageQuery } from '@ebbkey/shared';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { createMalformedRequestError } from '../http/http-error';

// A cursor is `<epoch milliseconds>.<id>` of the last row of the previous page.
const TEXT_CURSOR_PATTERN = /^(\d{1,14})\.([\w-]{1,64})$/;
const INTEGER_CURSOR_PATTERN = /^(\d{1,14})\.(\d{1,9})$/;

/** The parts of a query that reads one page, newest first. */
export interface Keyset {
  condition: SQL | undefined;
  order: SQL[];
  /** One more than the page size, which shows whether another page follows. */
  rowLimit: number;
  toPage<Row>(rows: Row[], getKey: (row: Row) => [Date, string | number]): Page<Row>;
}

/** @throws HttpError 400 if `cursor` is malformed. */
export function createKeyset(
  timeColumn: PgColumn,
  idColumn: PgColumn,
  { cursor, limit }: PageQuery,
): Keyset {
  return {
    condition: cursor === undefined ? undefined : isBeforeCursor(timeColumn, idColumn, cursor),
    order: [desc(timeColumn), desc(idColumn)],
    rowLimit: limit + 1,
    toPage(rows, getKey) {
      const items = rows.slice(0, limit);
      const lastItem = items.at(-1);
      if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
      const [time, id] = getKey(lastItem);
      return { items, nextCursor: `${time.getTime()}.${id}` };
    },
  };
}

function isBeforeCursor(timeColumn: PgColumn, idColumn: PgColumn, cursor: string): SQL {
  const pattern = idColumn.dataType === 'number' ? INTEGER_CURSOR_PATTERN : TEXT_CURSOR_PATTERN;
  const [, timeMs, id] = pattern.exec(cursor) ?? [];
  if (id === undefined) throw createMalformedRequestError('cursor: expected a nextCursor value');
  return sql`(${timeColumn}, ${idColumn}) < (${new Date(Number(timeMs))}, ${id})`;
}
