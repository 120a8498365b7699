import { expect, it } from 'vitest';
import { createAdmin, createLabel, createMember, LABEL_REQUEST } from '../../test/accounts';
import { createSecret, getSecret } from '../../test/secrets';
import { useTestApi, type TestUser } from '../../test/test-api';

const api = useTestApi();

async function listLabels(user: TestUser) {
  return (await user.request('GET', '/labels')).body.items;
}

it('lists a created label', async () => {
  const user = await api.signIn();
  const { id } = await createLabel(user);
  expect(await listLabels(user)).toEqual([{ ...LABEL_REQUEST, id, isShared: false }]);
});

it('updates a shared label and keeps it shared', async () => {
  const admin = await createAdmin(api);
  const { id } = await createLabel(admin, { isShared: true });
  const update = { name: 'Staging', color: '#F2BE6B' };
  await admin.request('PUT', `/labels/${id}`, update);
  expect(await listLabels(admin)).toEqual([{ ...update, id, isShared: true }]);
});

it('deletes a label', async () => {
  const user = await api.signIn();
  const { id } = await createLabel(user);
  await user.request('DELETE', `/labels/${id}`);
  expect(await listLabels(user)).toEqual([]);
});

it('changes nothing but labelIds of a secret when its label is deleted', async () => {
  const user = await api.signIn();
  const { id } = await createLabel(user);
  const created = await createSecret(user, {
    labelIds: [id],
    pin: '4821',
    ipAllow: ['10.0.0.0/8'],
  });
  await user.request('DELETE', `/labels/${id}`);
  expect(await getSecret(created)).toEqual({ ...created.secret, labelIds: [] });
});

it.each([
  [422, 0],
  [201, 24],
  [422, 25],
])('returns %i for a name of %i characters', async (expectedStatus, length) => {
  const user = await api.signIn();
  const request = { ...LABEL_REQUEST, name: 'x'.repeat(length) };
  expect((await user.request('POST', '/labels', request)).status).toBe(expectedStatus);
});

it('pages through personal and shared labels, newest first', async () => {
  const admin = await createAdmin(api);
  const member = await createMember(api, admin);
  const sharedLabel = await createLabel(admin, { isShared: true });
  api.clock.advance(1);
  const personalLabel = await createLabel(member);

  const firstPage = (await member.request('GET', '/labels?limit=1')).body;
  const secondPage = (await member.request('GET', `/labels?cursor=${firstPage.nextCursor}`)).body;
  expect(firstPage.items).toEqual([personalLabel]);
  expect(secondPage).toEqual({ items: [sharedLabel], nextCursor: null });
});
