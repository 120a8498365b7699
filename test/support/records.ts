// Creates and reads records through the API, for tests that are about something else.
import type { Label, Policy, Secret, Template, TemplateRequest } from '@ebbkey/shared';
import type { ApiProcess } from './api-process';
import { getBody, signInTestUser, type TestUser } from './secrets';

export async function listSecrets(user: TestUser): Promise<Secret[]> {
  return getBody(await user.request('GET', '/secrets'), 200).items;
}

export async function createLabel(user: TestUser, label: Partial<Label> = {}): Promise<Label> {
  const request = { name: 'Work', color: '#7FB0FF', ...label };
  return getBody(await user.request('POST', '/labels', request), 201);
}

export async function createTemplate(
  user: TestUser,
  template: Partial<TemplateRequest> = {},
): Promise<Template> {
  const protections = { pin: false, email: false, key: false };
  const request = {
    name: 'Client handover',
    expiryHours: 24,
    maxOpens: 3,
    protections,
    ...template,
  };
  return getBody(await user.request('POST', '/templates', request), 201);
}

export async function createOrganisation(admin: TestUser, policy: Partial<Policy> = {}) {
  const organisation = getBody(await admin.request('POST', '/organisation', { name: 'Acme' }), 201);
  const request = { ...organisation.policy, ...policy };
  getBody(await admin.request('PUT', '/organisation/policy', request), 200);
}

export async function readInvitationLink(api: ApiProcess, email: string): Promise<string> {
  const message = (await api.getMail()).findLast(({ to }) => to === email);
  const [link] = /http\S+#[\w-]{43}/.exec(message?.text ?? '') ?? [];
  if (link === undefined) throw new Error(`no invitation was sent to ${email}`);
  return link;
}

export async function createInvitationLink(api: ApiProcess, admin: TestUser, email: string) {
  getBody(await admin.request('POST', '/organisation/invitations', { email }), 201);
  return readInvitationLink(api, email);
}

export async function createMember(api: ApiProcess, admin: TestUser): Promise<TestUser> {
  const member = await signInTestUser(api);
  const { hash } = new URL(await createInvitationLink(api, admin, member.email));
  const request = { invitationToken: hash.slice(1) };
  getBody(await member.request('POST', '/invitations/accept', request), 200);
  return member;
}
