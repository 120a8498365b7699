import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createAdmin, createInvitation, createTemplate } from '../../test/accounts';
import { createEnvelope, submitResponse } from '../../test/envelopes';
import { createSecret, getSecret, openSecret, setSecretState } from '../../test/secrets';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();

function readInfraFile(fileName: string): Promise<string> {
  return readFile(new URL(`../../../../infra/${fileName}`, import.meta.url), 'utf8');
}

async function runAfterRestoreScript(): Promise<void> {
  await api.database.$client.query(await readInfraFile('after-restore.sql'));
}

it('makes a link that was live in the backup return 410', async () => {
  const secret = await createSecret(await api.signIn());
  await runAfterRestoreScript();
  expect((await openSecret(secret)).status).toBe(410);
});

it('shows a secret that was locked in the backup as expired', async () => {
  const secret = await createSecret(await api.signIn('ana'));
  await setSecretState(secret, 'locked');
  await runAfterRestoreScript();
  expect((await getSecret({ id: secret.id, owner: await api.signIn('ana') })).state).toBe(
    'expired',
  );
});

it('closes an envelope that was open in the backup', async () => {
  const envelope = await createEnvelope(await api.signIn());
  await runAfterRestoreScript();
  expect((await submitResponse(envelope)).status).toBe(410);
});

it('revokes sessions', async () => {
  const user = await api.signIn();
  await runAfterRestoreScript();
  expect((await user.request('GET', '/account')).status).toBe(401);
});

it('revokes invitations', async () => {
  const { invitationToken } = await createInvitation(api, await createAdmin(api));
  await runAfterRestoreScript();
  const user = await api.signIn();
  expect((await user.request('POST', '/invitations/accept', { invitationToken })).status).toBe(404);
});

it('keeps accounts and their settings', async () => {
  const template = await createTemplate(await api.signIn('ben'));
  await runAfterRestoreScript();
  const user = await api.signIn('ben');
  expect((await user.request('GET', '/templates')).body.items).toEqual([template]);
});

it('excludes ciphertexts and every table that depends on it from a backup', async () => {
  const { rows } = await api.database.$client.query(`
    with recursive dependents(table_id) as (
      select 'ciphertexts'::regclass
      union select conrelid::regclass from pg_constraint join dependents on confrelid = table_id
    )
    select table_id::text as name from dependents`);
  const excludedNames = (await readInfraFile('backup.sh')).match(/(?<=--exclude-table-data=)\w+/g);
  expect(excludedNames?.sort()).toEqual(rows.map(({ name }) => name).sort());
});
