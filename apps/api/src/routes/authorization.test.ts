import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createLabel,
  createMember,
  createTemplate,
  LABEL_REQUEST,
  registerSecurityKey,
  TEMPLATE_REQUEST,
} from '../../test/accounts';
import { createEnvelope } from '../../test/envelopes';
import {
  createRouteFixture,
  createRouteRecorder,
  formatRequestLine,
  ROUTE_EXAMPLES,
  type OwnerRoute,
  type RouteExample,
  type RouteFixture,
} from '../../test/route-examples';
import { createSecret, deleteSecret, getSecret } from '../../test/secrets';
import { useTestApi, type TestUser } from '../../test/test-api';

const recorder = createRouteRecorder();
const api = useTestApi({ plugins: [recorder.plugin] });

type ExpectedStatuses = [
  anonymous: number,
  otherUser: number,
  otherAdmin: number,
  member: number,
  owner: number,
  admin: number,
];

// Columns: anonymous, a user without an organisation, another organisation's admin, and then a
// member, the resource's owner and an admin, who share an organisation.
const EXPECTED_STATUSES: Record<OwnerRoute, ExpectedStatuses> = {
  'DELETE /auth/session': [401, 204, 204, 204, 204, 204],
  'DELETE /auth/other-sessions': [401, 200, 200, 200, 200, 200],
  'GET /account': [401, 200, 200, 200, 200, 200],
  'DELETE /account': [401, 204, 204, 204, 204, 204],

  'POST /secrets': [401, 201, 201, 201, 201, 201],
  'GET /secrets': [401, 200, 200, 200, 200, 200],
  'POST /secrets/lock-all': [401, 200, 200, 200, 200, 200],
  'GET /secrets/:id': [401, 404, 404, 404, 200, 404],
  'PATCH /secrets/:id': [401, 404, 404, 404, 200, 404],
  'DELETE /secrets/:id': [401, 404, 404, 404, 204, 404],
  'GET /secrets/:id/events': [401, 404, 404, 404, 200, 404],
  'GET /deleted-secrets': [401, 200, 200, 200, 200, 200],

  'POST /envelopes': [401, 201, 201, 201, 201, 201],
  'GET /envelopes': [401, 200, 200, 200, 200, 200],
  'GET /envelopes/:id': [401, 404, 404, 404, 200, 404],
  'DELETE /envelopes/:id': [401, 404, 404, 404, 204, 404],
  'POST /envelopes/:id/approve': [401, 404, 404, 404, 200, 404],
  'POST /envelopes/:id/reject': [401, 404, 404, 404, 200, 404],

  'GET /labels': [401, 200, 200, 200, 200, 200],
  'POST /labels': [401, 201, 201, 201, 201, 201],
  'PUT /labels/:id': [401, 404, 404, 404, 200, 404],
  'DELETE /labels/:id': [401, 404, 404, 404, 204, 404],

  'GET /templates': [401, 200, 200, 200, 200, 200],
  'POST /templates': [401, 201, 201, 201, 201, 201],
  'PUT /templates/:id': [401, 404, 404, 404, 200, 404],
  'DELETE /templates/:id': [401, 404, 404, 404, 204, 404],

  'GET /security-keys': [401, 200, 200, 200, 200, 200],
  'POST /security-keys/registrations': [401, 201, 201, 201, 201, 201],
  'DELETE /security-keys/:id': [401, 404, 404, 404, 204, 404],

  'POST /organisation': [401, 201, 409, 409, 409, 409],
  'GET /organisation': [401, 404, 200, 200, 200, 200],
  'PUT /organisation/policy': [401, 404, 200, 403, 403, 200],
  'GET /organisation/members': [401, 404, 200, 403, 403, 200],
  'PATCH /organisation/members/:id': [401, 404, 404, 403, 403, 200],
  'DELETE /organisation/members/:id': [401, 404, 404, 403, 403, 204],
  'GET /organisation/invitations': [401, 404, 200, 403, 403, 200],
  'POST /organisation/invitations': [401, 404, 201, 403, 403, 201],
  'DELETE /organisation/invitations/:id': [401, 404, 404, 403, 403, 204],
  'POST /invitations/preview': [401, 200, 200, 200, 200, 200],
  'POST /invitations/accept': [401, 200, 409, 409, 409, 409],
};

/** Sends a fresh example request as each caller, in the order of the table's columns. */
async function requestAsEachCaller(
  route: OwnerRoute,
  createExample: (fixture: RouteFixture) => RouteExample | Promise<RouteExample>,
): Promise<number[]> {
  const fixture = await createRouteFixture(api);
  const { owner, admin } = fixture;
  const member = await createMember(api, admin);
  const statuses = [];
  for (const caller of [api, await api.signIn(), await createAdmin(api), member, owner, admin]) {
    const example = await createExample(fixture);
    const { method, url } = formatRequestLine(route, example);
    statuses.push((await caller.request(method, url, example.body)).status);
  }
  return statuses;
}

it('has an example request for every registered route', () => {
  expect(Object.keys(ROUTE_EXAMPLES).sort()).toEqual(recorder.routes.sort());
});

it('has a table row for every route that needs a session', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(recorder.ownerRoutes.sort());
});

it.each(Object.keys(EXPECTED_STATUSES) as OwnerRoute[])('authorizes %s', async (route) => {
  expect(await requestAsEachCaller(route, ROUTE_EXAMPLES[route])).toEqual(EXPECTED_STATUSES[route]);
});

describe('shared items', () => {
  const shared = { isShared: true };

  it.each([
    ['POST /labels', LABEL_REQUEST],
    ['POST /templates', TEMPLATE_REQUEST],
    ['POST /security-keys/registrations', { name: 'Safe key' }],
  ] as const)('allows %s only to admins', async (route, body) => {
    const statuses = await requestAsEachCaller(route, () => ({ body: { ...body, ...shared } }));
    expect(statuses).toEqual([401, 404, 201, 403, 403, 201]);
  });

  it.each([
    ['PUT /labels/:id', createLabel],
    ['PUT /templates/:id', createTemplate],
  ] as const)('allows %s only to admins of the same organisation', async (route, createItem) => {
    const statuses = await requestAsEachCaller(route, async ({ admin }) => {
      const item = await createItem(admin, shared);
      return { id: item.id, body: item };
    });
    expect(statuses).toEqual([401, 404, 404, 403, 403, 200]);
  });

  it.each([
    ['DELETE /labels/:id', (admin: TestUser) => createLabel(admin, shared)],
    ['DELETE /templates/:id', (admin: TestUser) => createTemplate(admin, shared)],
    ['DELETE /security-keys/:id', (admin: TestUser) => registerSecurityKey(api, admin, shared)],
  ] as const)('allows %s only to admins of the same organisation', async (route, createItem) => {
    const statuses = await requestAsEachCaller(route, ({ admin }) => createItem(admin));
    expect(statuses).toEqual([401, 404, 404, 403, 403, 204]);
  });
});

describe('an admin', () => {
  async function createDeletedSecret(owner: TestUser): Promise<void> {
    await deleteSecret(await createSecret(owner));
  }

  it.each([
    ['/secrets', createSecret],
    ['/deleted-secrets', createDeletedSecret],
    ['/envelopes', createEnvelope],
    ['/labels', createLabel],
    ['/templates', createTemplate],
    ['/security-keys', (owner: TestUser) => registerSecurityKey(api, owner)],
  ])('sees nothing of a member in GET %s', async (url, createItem) => {
    const { admin, owner } = await createRouteFixture(api);
    await createItem(owner);
    expect((await owner.request('GET', url)).body.items).toHaveLength(1);
    expect((await admin.request('GET', url)).body.items).toEqual([]);
  });

  it.each([
    ['POST /secrets/lock-all', undefined],
    ['PATCH /secrets/:id', { state: 'locked' }],
    ['DELETE /secrets/:id', undefined],
  ] as const)('does not change the secret of a member with %s', async (route, body) => {
    const { admin, owner } = await createRouteFixture(api);
    const created = await createSecret(owner);
    const { method, url } = formatRequestLine(route, created);
    await admin.request(method, url, body);
    expect(await getSecret(created)).toEqual(created.secret);
  });
});
