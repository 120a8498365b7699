import { SECONDS_PER_DAY, type DeletedSecret, type Page, type PageQuery } from '@ebbkey/shared';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { addSeconds } from '../clock';
import type { Queryable } from './database';
import { notifySecretChange } from './notifications';
import { createKeyset } from './paging';
import { deletedSecrets, secrets } from './schema/secrets';
import { isOwnedSecret, type OwnedId } from './secrets';

const LOG_RETENTION_SECONDS = 30 * SECONDS_PER_DAY;
const PURGE_BATCH_ROWS = 200;

/** Deletes the secret and its ciphertext, and keeps its access log. Returns whether it existed. */
export async function deleteSecret(
  database: Queryable,
  ownedId: OwnedId,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    with deleted as (
      delete from secrets where ${isOwnedSecret(ownedId)}
      returning id, owner_id, ${notifySecretChange(secrets)}
    )
    insert into deleted_secrets (id, owner_id, deleted_at) select id, owner_id, ${now} from deleted`);
  return rowCount === 1;
}

export async function isDeletedSecretRetained(
  database: Queryable,
  { id, ownerId }: OwnedId,
  now: Date,
): Promise<boolean> {
  const condition = and(eq(deletedSecrets.id, id), isRetainedFor(ownerId, now));
  return (await database.$count(deletedSecrets, condition)) > 0;
}

export async function listDeletedSecrets(
  database: Queryable,
  ownerId: string,
  pageQuery: PageQuery,
  now: Date,
): Promise<Page<DeletedSecret>> {
  const keyset = createKeyset(deletedSecrets.deletedAt, deletedSecrets.id, pageQuery);
  const rows = await database
    .select()
    .from(deletedSecrets)
    .where(and(isRetainedFor(ownerId, now), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row.deletedAt, row.id]);
  return {
    items: items.map(({ id, deletedAt }) => ({ id, deletedAt: deletedAt.toISOString() })),
    nextCursor,
  };
}

/** Removes one batch of deleted secrets with their access logs, and returns their number. */
export async function purgeDeletedSecrets(database: Queryable, now: Date): Promise<number> {
  const { rows } = await database.execute(sql`
    with purged as (
      delete from deleted_secrets where id = any(array(
        select id from deleted_secrets where deleted_at <= ${getRetentionStart(now)}
        order by deleted_at limit ${PURGE_BATCH_ROWS} for update skip locked
      ))
      returning id, owner_id
    ), purged_events as (
      delete from access_events where (owner_id, secret_id) in (select owner_id, id from purged)
    )
    select from purged`);
  return rows.length;
}

function isRetainedFor(ownerId: string, now: Date): SQL | undefined {
  return and(
    eq(deletedSecrets.ownerId, ownerId),
    gt(deletedSecrets.deletedAt, getRetentionStart(now)),
  );
}

function getRetentionStart(now: Date): Date {
  return addSeconds(now, -LOG_RETENTION_SECONDS);
}
