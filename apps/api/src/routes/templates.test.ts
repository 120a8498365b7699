import { expect, it } from 'vitest';
import {
  createAdmin,
  createLabel,
  createMember,
  createTemplate,
  TEMPLATE_REQUEST,
} from '../../test/accounts';
import { useTestApi, type TestUser } from '../../test/test-api';

const api = useTestApi();

async function listTemplates(user: TestUser) {
  return (await user.request('GET', '/templates')).body.items;
}

function postTemplate(user: TestUser, overrides: object) {
  return user.request('POST', '/templates', { ...TEMPLATE_REQUEST, ...overrides });
}

it('stores every setting of a template', async () => {
  const user = await api.signIn();
  const label = await createLabel(user);
  const settings = {
    name: 'Vendor',
    expiryHours: 48,
    maxOpens: 3,
    protections: { pin: true, email: false, key: true },
    ipAllow: ['10.0.0.0/8'],
    labelIds: [label.id],
  };
  const { id } = await createTemplate(user, settings);
  expect(await listTemplates(user)).toEqual([{ ...settings, id, isShared: false }]);
});

it('updates a template', async () => {
  const user = await api.signIn();
  const template = { ...(await createTemplate(user)), name: 'Renamed', maxOpens: 5 };
  await user.request('PUT', `/templates/${template.id}`, template);
  expect(await listTemplates(user)).toEqual([template]);
});

it('deletes a template', async () => {
  const user = await api.signIn();
  const { id } = await createTemplate(user);
  await user.request('DELETE', `/templates/${id}`);
  expect(await listTemplates(user)).toEqual([]);
});

it.each([
  [201, 40],
  [422, 41],
])('returns %i for a name of %i characters', async (expectedStatus, length) => {
  const { status } = await postTemplate(await api.signIn(), { name: '🔑'.repeat(length) });
  expect(status).toBe(expectedStatus);
});

it('shows a member the shared templates but not the personal ones of an admin', async () => {
  const admin = await createAdmin(api);
  await createTemplate(admin);
  const sharedTemplate = await createTemplate(admin, { isShared: true });
  expect(await listTemplates(await createMember(api, admin))).toEqual([sharedTemplate]);
});

it('does not share a template through an update', async () => {
  const admin = await createAdmin(api);
  const member = await createMember(api, admin);
  const template = await createTemplate(member);
  await member.request('PUT', `/templates/${template.id}`, { ...template, isShared: true });
  expect(await listTemplates(admin)).toEqual([]);
});

it('returns 422 for the label of another user', async () => {
  const label = await createLabel(await api.signIn());
  expect((await postTemplate(await api.signIn(), { labelIds: [label.id] })).status).toBe(422);
});

it('returns 422 for a personal label in a shared template', async () => {
  const admin = await createAdmin(api);
  const label = await createLabel(admin);
  expect((await postTemplate(admin, { isShared: true, labelIds: [label.id] })).status).toBe(422);
});

it('omits a deleted label', async () => {
  const user = await api.signIn();
  const label = await createLabel(user);
  await createTemplate(user, { labelIds: [label.id] });
  await user.request('DELETE', `/labels/${label.id}`);
  expect(await listTemplates(user)).toMatchObject([{ labelIds: [] }]);
});

it('omits the labels of an organisation that the owner has left', async () => {
  const admin = await createAdmin(api);
  const member = await createMember(api, admin);
  const label = await createLabel(admin, { isShared: true });
  await createTemplate(member, { labelIds: [label.id] });
  await member.request('DELETE', `/organisation/members/${member.id}`);
  expect(await listTemplates(member)).toMatchObject([{ labelIds: [] }]);
});

it.each([
  ['24 hours', { maxExpiryHours: 24 }, { expiryHours: 25 }],
  ['3 opens', { maxOpens: 3 }, { maxOpens: 4 }],
  ['a PIN', { requiredProtection: 'pin' }, {}],
] as const)('returns 422 that names the policy limit of %s', async (limit, policy, settings) => {
  expect(await postTemplate(await createAdmin(api, policy), settings)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining(limit) },
  });
});

it('applies the policy to an update', async () => {
  const admin = await createAdmin(api, { maxOpens: 3 });
  const template = { ...(await createTemplate(admin)), maxOpens: 4 };
  expect((await admin.request('PUT', `/templates/${template.id}`, template)).status).toBe(422);
});
