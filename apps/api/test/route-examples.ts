// One valid request for each route, for the tests that cover every route.
import { MOBILE_REDIRECT_URI } from '@ebbkey/shared';
import fastifyPlugin from 'fastify-plugin';
import { generateToken } from '../src/tokens';
import {
  createAdmin,
  createInvitation,
  createLabel,
  createMember,
  createTemplate,
  LABEL_REQUEST,
  registerSecurityKey,
  startKeyRegistration,
  TEMPLATE_REQUEST,
} from './accounts';
import { startSignIn } from './browser-sign-in';
import { HOUR_MS } from './durations';
import { createEnvelope, encryptResponse, prepareEnvelope, submitResponse } from './envelopes';
import { createSecret, encryptSecret, openSecret } from './secrets';
import { createSoftwareAuthenticator } from './software-authenticator';
import type { TestApi, TestUser } from './test-api';
import type { Upload } from './uploads';

/** `owner` is a member of the organisation of `admin`, and owns the personal resources. */
export interface RouteFixture {
  api: TestApi;
  admin: TestUser;
  owner: TestUser;
}

export interface RouteExample {
  /** Replaces `:id` in the path. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

type ExampleFactory = (fixture: RouteFixture) => RouteExample | Promise<RouteExample>;

const PAGE_QUERY = { limit: '10', cursor: '9999999999999.1' };

export async function createRouteFixture(api: TestApi): Promise<RouteFixture> {
  const admin = await createAdmin(api);
  return { api, admin, owner: await createMember(api, admin) };
}

/** Returns a plugin that collects the server's routes as `METHOD /path`. */
export function createRouteRecorder() {
  const routes: string[] = [];
  const ownerRoutes: string[] = [];
  const plugin = fastifyPlugin(async (server) => {
    server.addHook('onRoute', ({ method, url, config }) => {
      if (method === 'HEAD' || url.startsWith('/dev/')) return;
      routes.push(`${method} ${url}`);
      if (!config?.isPublic) ownerRoutes.push(`${method} ${url}`);
    });
  });
  return { routes, ownerRoutes, plugin };
}

function toJsonBody({ settings, ciphertextBody }: Upload) {
  return { ...settings, ciphertextBody: ciphertextBody.toString('base64url') };
}

async function getId(resource: Promise<{ id: string }>) {
  return (await resource).id;
}

async function createSubmittedEnvelope({ owner }: RouteFixture) {
  const envelope = await createEnvelope(owner);
  await submitResponse(envelope);
  return { id: envelope.id };
}

async function createInvitationTokenBody({ api, admin }: RouteFixture) {
  const { invitationToken } = await createInvitation(api, admin);
  return { body: { invitationToken } };
}

async function createCallbackParameters(api: TestApi) {
  return { state: (await startSignIn(api)).searchParams.get('state') ?? '', code: 'ana' };
}

const OWNER_ROUTE_EXAMPLES = {
  'DELETE /auth/session': () => ({}),
  'DELETE /auth/other-sessions': () => ({}),
  'GET /account': () => ({}),
  'DELETE /account': () => ({}),

  'POST /secrets': async () => {
    const protections = { pin: '4821', emailCheck: 'ana@example.test', ipAllow: ['10.0.0.0/8'] };
    const options = { ...protections, title: 'Wi-Fi', labelIds: [], requireKeyIds: [] };
    return { body: toJsonBody(await encryptSecret(options)) };
  },
  'GET /secrets': async ({ owner }) => ({
    query: {
      ...PAGE_QUERY,
      state: 'active',
      search: 'wi',
      labelId: await getId(createLabel(owner)),
    },
  }),
  'POST /secrets/lock-all': () => ({}),
  'GET /secrets/:id': ({ owner }) => createSecret(owner),
  'PATCH /secrets/:id': async ({ owner }) => ({
    id: await getId(createSecret(owner)),
    body: { state: 'locked' },
  }),
  'DELETE /secrets/:id': ({ owner }) => createSecret(owner),
  'GET /secrets/:id/events': async ({ owner }) => ({
    id: await getId(createSecret(owner)),
    query: PAGE_QUERY,
  }),
  'GET /deleted-secrets': () => ({ query: PAGE_QUERY }),

  'POST /envelopes': async ({ api }) => {
    const expiresAt = new Date(api.clock.now().getTime() + HOUR_MS).toISOString();
    return { body: (await prepareEnvelope({ expiresAt })).request };
  },
  'GET /envelopes': () => ({ query: { ...PAGE_QUERY, state: 'open' } }),
  'GET /envelopes/:id': ({ owner }) => createEnvelope(owner),
  'DELETE /envelopes/:id': ({ owner }) => createEnvelope(owner),
  'POST /envelopes/:id/approve': createSubmittedEnvelope,
  'POST /envelopes/:id/reject': createSubmittedEnvelope,

  'GET /labels': () => ({ query: PAGE_QUERY }),
  'POST /labels': () => ({ body: LABEL_REQUEST }),
  'PUT /labels/:id': async ({ owner }) => ({
    id: await getId(createLabel(owner)),
    body: LABEL_REQUEST,
  }),
  'DELETE /labels/:id': ({ owner }) => createLabel(owner),

  'GET /templates': () => ({ query: PAGE_QUERY }),
  'POST /templates': () => ({ body: { ...TEMPLATE_REQUEST, ipAllow: ['::1'], labelIds: [] } }),
  'PUT /templates/:id': async ({ owner }) => ({
    id: await getId(createTemplate(owner)),
    body: TEMPLATE_REQUEST,
  }),
  'DELETE /templates/:id': ({ owner }) => createTemplate(owner),

  'GET /security-keys': () => ({ query: PAGE_QUERY }),
  'POST /security-keys/registrations': () => ({ body: { name: 'Desk key' } }),
  'DELETE /security-keys/:id': ({ api, owner }) => registerSecurityKey(api, owner),

  'POST /organisation': () => ({ body: { name: 'Acme' } }),
  'GET /organisation': () => ({}),
  'PUT /organisation/policy': () => ({
    body: { maxExpiryHours: 24, requiredProtection: 'pin', maxOpens: 5 },
  }),
  'GET /organisation/members': () => ({ query: PAGE_QUERY }),
  'PATCH /organisation/members/:id': async ({ api, admin }) => ({
    id: await getId(createMember(api, admin)),
    body: { role: 'admin' },
  }),
  'DELETE /organisation/members/:id': ({ api, admin }) => createMember(api, admin),
  'GET /organisation/invitations': () => ({ query: PAGE_QUERY }),
  'POST /organisation/invitations': () => ({ body: { email: 'ana@example.test' } }),
  'DELETE /organisation/invitations/:id': ({ api, admin }) => createInvitation(api, admin),
  'POST /invitations/preview': createInvitationTokenBody,
  'POST /invitations/accept': createInvitationTokenBody,
} satisfies Record<string, ExampleFactory>;

const PUBLIC_ROUTE_EXAMPLES = {
  'GET /health': () => ({}),
  'GET /notifications': () => ({}),
  'GET /.well-known/apple-app-site-association': () => ({}),
  'GET /.well-known/assetlinks.json': () => ({}),

  'GET /auth/providers': () => ({}),
  'POST /auth/nonce': () => ({}),
  'POST /auth/session': async ({ api }) => {
    const { nonce } = (await api.request('POST', '/auth/nonce')).body;
    return { body: { provider: 'apple', identityToken: 'dev-token', nonce } };
  },
  'GET /auth/start': () => ({
    query: {
      redirect_uri: MOBILE_REDIRECT_URI,
      state: 'state',
      code_challenge: generateToken(),
      code_challenge_method: 'S256',
      provider: 'oidc',
    },
  }),
  'GET /auth/callback': async ({ api }) => ({ query: await createCallbackParameters(api) }),
  'POST /auth/callback': async ({ api }) => ({ body: await createCallbackParameters(api) }),

  'POST /key-registration/options': async ({ api, owner }) => {
    const { registrationToken } = await startKeyRegistration(api, owner);
    return { body: { registrationToken } };
  },
  'POST /key-registration/complete': async ({ api, owner }) => {
    const { registrationToken, options } = await startKeyRegistration(api, owner);
    const credential = createSoftwareAuthenticator(api.origin).createCredential(options);
    return { body: { registrationToken, credential } };
  },

  'POST /access/:id/check': async ({ owner }) => {
    const { id, accessToken } = await createSecret(owner);
    return { id, body: { accessToken } };
  },
  'POST /access/:id/open': async ({ api, owner }) => {
    const key = await registerSecurityKey(api, owner);
    const secret = await createSecret(owner, { maxOpens: 100, requireKeyIds: [key.id] });
    const { assertionOptions } = (await openSecret(secret)).body;
    const assertion = key.authenticator.createAssertion(assertionOptions);
    const proofs = { pinProof: generateToken(), emailCode: '123456', assertion };
    return { id: secret.id, body: { accessToken: secret.accessToken, ...proofs } };
  },
  'GET /access/:id/body': ({ owner }) => createSecret(owner),
  'POST /access/:id/release': async ({ owner }) => ({
    id: await getId(createSecret(owner)),
    body: { downloadToken: generateToken() },
  }),

  'POST /submissions/:id/check': async ({ owner }) => {
    const { id, accessToken } = await createEnvelope(owner);
    return { id, body: { accessToken } };
  },
  'POST /submissions/:id': async ({ owner }) => {
    const envelope = await createEnvelope(owner);
    return { id: envelope.id, body: toJsonBody(await encryptResponse(envelope)) };
  },
} satisfies Record<string, ExampleFactory>;

export type OwnerRoute = keyof typeof OWNER_ROUTE_EXAMPLES;
export type Route = OwnerRoute | keyof typeof PUBLIC_ROUTE_EXAMPLES;

export const ROUTE_EXAMPLES: Record<Route, ExampleFactory> = {
  ...OWNER_ROUTE_EXAMPLES,
  ...PUBLIC_ROUTE_EXAMPLES,
};

/** `id` is inserted as it is, without percent-encoding. */
export function formatRequestLine(route: Route, { id = '', query }: RouteExample) {
  const [method, path = ''] = route.split(' ');
  const url = `${path.replace(':id', () => id)}?${new URLSearchParams(query)}`;
  return { method: method as 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE', url };
}
