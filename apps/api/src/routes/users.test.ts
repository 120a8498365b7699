import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createInvitation,
  createLabel,
  createMember,
  createTemplate,
  registerSecurityKey,
} from '../../test/accounts';
import { createEnvelope, submitResponse } from '../../test/envelopes';
import { createSecret, deleteSecret, openSecret } from '../../test/secrets';
import { countBlockedQueries } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { runTransaction } from '../db/database';

const api = useTestApi();

async function countRowsByTable(): Promise<Record<string, number | null>> {
  const pool = api.database.$client;
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowCounts: Record<string, number | null> = {};
  for (const { tablename } of tables.rows) {
    rowCounts[tablename] = (await pool.query(`select from ${tablename}`)).rowCount;
  }
  return rowCounts;
}

describe('DELETE /account', () => {
  it('ends the session', async () => {
    const user = await api.signIn();
    await user.request('DELETE', '/account');
    expect((await user.request('GET', '/account')).status).toBe(401);
  });

  it('makes the links of the account return 410', async () => {
    const secret = await createSecret(await api.signIn());
    await secret.owner.request('DELETE', '/account');
    expect((await openSecret(secret)).status).toBe(410);
  });

  it('leaves no row in any table when the only member of an organisation is deleted', async () => {
    const initialRowCounts = await countRowsByTable();
    const user = await createAdmin(api);
    const file = { fileName: 'a.bin', mimeType: 'text/plain', bytes: new Uint8Array(10) };
    await openSecret(await createSecret(user, { content: { type: 'file', ...file } }));
    await openSecret(await createSecret(user, { emailCheck: 'ana@example.test' }));
    await deleteSecret(await createSecret(user));
    await submitResponse(await createEnvelope(user));
    await createInvitation(api, user);
    for (const isShared of [true, false]) {
      await createLabel(user, { isShared });
      await createTemplate(user, { isShared });
      await registerSecurityKey(api, user, { isShared });
    }

    await user.request('DELETE', '/account');
    expect(await countRowsByTable()).toEqual(initialRowCounts);
  });

  it('does not deadlock with an open, which locks its secret and then the user', async () => {
    const { id, owner } = await createSecret(await api.signIn());

    const { pendingResponse } = await runTransaction(api.database, async (transaction) => {
      await transaction.execute(sql`select from secrets where id = ${id} for no key update`);
      const pendingResponse = owner.request('DELETE', '/account');
      await expect.poll(() => countBlockedQueries(api)).toBe(1);
      await transaction.execute(sql`select from users where id = ${owner.id} for key share`);
      return { pendingResponse };
    });

    expect((await pendingResponse).status).toBe(204);
  });

  it('returns 409 for the last admin of an organisation with members', async () => {
    const admin = await createAdmin(api);
    await createMember(api, admin);
    expect((await admin.request('DELETE', '/account')).body.code).toBe('last_admin');
  });

  it('keeps the shared labels that a deleted admin created', async () => {
    const admin = await createAdmin(api);
    const remainingAdmin = await createMember(api, admin, 'admin');
    const label = await createLabel(admin, { isShared: true });
    expect((await admin.request('DELETE', '/account')).status).toBe(204);
    expect((await remainingAdmin.request('GET', '/labels')).body.items).toEqual([label]);
  });
});
