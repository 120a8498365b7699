import { expect, it } from 'vitest';
import { createAdmin, createInvitation, startKeyRegistration } from '../../test/accounts';
import { requestCallback, startSignIn } from '../../test/browser-sign-in';
import { DAY_MS, MINUTE_MS } from '../../test/durations';
import { useTestApi } from '../../test/test-api';
import { purgeAccountRecords } from './account-purge';
import { invitations } from './schema/invitations';
import { keyRegistrations } from './schema/security-keys';
import {
  authorizationCodes,
  authorizationRequests,
  sessions,
  signInNonces,
} from './schema/sessions';

const api = useTestApi();

async function insertOneRowPerTable(): Promise<void> {
  const admin = await createAdmin(api);
  await createInvitation(api, admin);
  await startKeyRegistration(api, admin);
  await api.request('POST', '/auth/nonce');
  await startSignIn(api);
  await requestCallback(api, await startSignIn(api), { code: 'ana' });
}

it.each([
  ['authorization codes', 2 * MINUTE_MS, authorizationCodes],
  ['key registrations', 10 * MINUTE_MS, keyRegistrations],
  ['nonces', 15 * MINUTE_MS, signInNonces],
  ['authorization requests', 15 * MINUTE_MS, authorizationRequests],
  ['invitations', 7 * DAY_MS, invitations],
  ['sessions', 30 * DAY_MS, sessions],
])('keeps %s for exactly %i ms', async (_name, lifetimeMs, table) => {
  async function countRowsAfter(elapsedMs: number): Promise<number> {
    api.clock.advance(elapsedMs);
    await purgeAccountRecords(api.database, api.clock.now());
    return api.database.$count(table);
  }
  await insertOneRowPerTable();

  expect(await countRowsAfter(lifetimeMs - 1)).toBe(1);
  expect(await countRowsAfter(1)).toBe(0);
});
