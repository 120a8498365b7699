import type { Policy, Role } from '@ebbkey/shared';
import { addMember } from '../src/db/members';
import { getBody, type ApiClient } from './api-client';
import { createSoftwareAuthenticator } from './software-authenticator';
import type { TestApi, TestUser } from './test-api';

export const LABEL_REQUEST = { name: 'Production', color: '#7FB0FF' };

export const TEMPLATE_REQUEST = {
  name: 'Contractor',
  expiryHours: 24,
  maxOpens: 1,
  protections: { pin: false, email: false, key: false },
};

/** Posts `body` and returns the created resource. */
export async function createResource(user: TestUser, url: string, body: object) {
  return getBody(await user.request('POST', url, body), 201);
}

export function createLabel(user: TestUser, overrides: object = {}) {
  return createResource(user, '/labels', { ...LABEL_REQUEST, ...overrides });
}

export function createTemplate(user: TestUser, overrides: object = {}) {
  return createResource(user, '/templates', { ...TEMPLATE_REQUEST, ...overrides });
}

/** Signs in a new user and makes them the admin of a new organisation. */
export async function createAdmin(api: TestApi, policy?: Partial<Policy>): Promise<TestUser> {
  const admin = await api.signIn();
  const organisation = await createResource(admin, '/organisation', { name: 'Acme' });
  if (policy !== undefined) {
    await admin.request('PUT', '/organisation/policy', { ...organisation.policy, ...policy });
  }
  return admin;
}

/** Returns the invitation with the token from its email. */
export async function createInvitation(api: TestApi, admin: TestUser, email = 'new@example.test') {
  const { id } = await createResource(admin, '/organisation/invitations', { email });
  const message = api.mail.getMessages().findLast(({ to }) => to === email);
  return { id, invitationToken: /#([\w-]{43})/.exec(message?.text ?? '')?.[1] };
}

/** Signs in a new user and adds them to the organisation of `admin`, without an invitation. */
export async function createMember(
  api: TestApi,
  admin: TestUser,
  role: Role = 'member',
): Promise<TestUser> {
  const member = await api.signIn();
  const { id: orgId } = getBody(await admin.request('GET', '/organisation'), 200);
  await addMember(api.database, member.id, { orgId, role });
  return member;
}

export async function startKeyRegistration(api: ApiClient, user: TestUser, overrides: object = {}) {
  const request = { name: 'Desk key', ...overrides };
  const { registrationToken } = await createResource(user, '/security-keys/registrations', request);
  const options = await api.request('POST', '/key-registration/options', { registrationToken });
  return { registrationToken, options: options.body };
}

export async function registerSecurityKey(api: ApiClient, user: TestUser, overrides: object = {}) {
  const authenticator = createSoftwareAuthenticator(api.origin);
  const { registrationToken, options } = await startKeyRegistration(api, user, overrides);
  const { body } = await api.request('POST', '/key-registration/complete', {
    registrationToken,
    credential: authenticator.createCredential(options),
  });
  return { id: body.id as string, authenticator };
}
