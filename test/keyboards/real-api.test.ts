import { decodeBase64Url, decryptContent, deriveAccessToken } from '@ebbkey/crypto';
import { MAX_CONTENT_BYTES, parseLink, SECONDS_PER_HOUR, type Secret } from '@ebbkey/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startApiProcess, type ApiProcess } from '../support/api-process';
import { getBody, openSecret, signInTestUser, webCrypto, type TestUser } from '../support/secrets';
import { kotlinCore, swiftCore } from './cores';
import { startServer, startTimeoutProxy } from './proxy';

interface Step {
  action: 'typeText' | 'pasteText' | 'selectTemplate' | 'focusField' | 'tapAction';
  value?: string;
}

interface ScriptResult {
  /** Everything that the keyboard inserted into the host app. */
  hostText: string;
  draftPreview: string;
  statusText: string;
}

const SECRET_TEXT = 't7#Lq0O "vexing" \\Il1';
const TYPE_SECRET: Step = { action: 'typeText', value: SECRET_TEXT };
const SELECT_TEMPLATE: Step = { action: 'selectTemplate', value: 'Café handover' };
const TAP_CREATE: Step = { action: 'tapAction' };
const NO_PROTECTIONS = { pin: false, email: false, key: false };

let api: ApiProcess;
let user: TestUser;

beforeAll(async () => {
  api = await startApiProcess();
});
afterAll(() => api.stop());
beforeEach(async () => {
  user = await signInTestUser(api);
});

async function listSecrets(): Promise<(Secret & { expiryHours: number })[]> {
  const secrets: Secret[] = getBody(await user.request('GET', '/secrets'), 200).items;
  return secrets.map((secret) => {
    const expirySeconds = (Date.parse(secret.expiresAt) - Date.parse(secret.createdAt)) / 1000;
    return { ...secret, expiryHours: Math.round(expirySeconds / SECONDS_PER_HOUR) };
  });
}

async function createTemplate(settings: object): Promise<void> {
  const defaults = { expiryHours: 1, maxOpens: 1, protections: NO_PROTECTIONS };
  const template = { name: SELECT_TEMPLATE.value, ...defaults, ...settings };
  getBody(await user.request('POST', '/templates', template), 201);
}

async function createOrganisation(policy: object): Promise<void> {
  getBody(await user.request('POST', '/organisation', { name: 'Example' }), 201);
  getBody(await user.request('PUT', '/organisation/policy', policy), 200);
}

/** Opens `link` as a recipient and decrypts it with packages/crypto. */
async function openLink(link: string, pin?: string) {
  const parsedLink = parseLink('secret', link);
  if (parsedLink.status !== 'valid') throw new Error(`expected a secret link, got "${link}"`);
  const { id, key: linkKey } = parsedLink;
  const accessToken = await deriveAccessToken(webCrypto, linkKey);
  const release = getBody(
    await openSecret({ id, owner: user, accessToken, linkKey }, { pin }),
    200,
  );
  return decryptContent(webCrypto, linkKey, {
    header: decodeBase64Url(release.ciphertextHeader),
    body: decodeBase64Url(release.ciphertextBody),
  });
}

describe.each([kotlinCore, swiftCore])('$language core', (core) => {
  /** Opens the keyboard as `user` and performs `steps`. */
  async function runScript(steps: Step[], instanceUrl = api.origin): Promise<ScriptResult> {
    const script = { instanceUrl, sessionToken: user.sessionToken, steps };
    return JSON.parse(await core.runScriptRunner(JSON.stringify(script)));
  }

  it('acceptance check 11: inserts only a link, which decrypts to the typed text', async () => {
    const { hostText } = await runScript([TYPE_SECRET, TAP_CREATE]);

    expect(hostText).toMatch(new RegExp(`^${api.origin}/s/[\\w-]{22}#[\\w-]{43}$`));
    expect(await openLink(hostText)).toEqual({ type: 'text', text: SECRET_TEXT });
  });

  it('acceptance check 11: adds a one-time, one-day secret to the list', async () => {
    const { hostText } = await runScript([TYPE_SECRET, TAP_CREATE]);

    const id = new URL(hostText).pathname.replace('/s/', '');
    expect(await listSecrets()).toMatchObject([
      { id, state: 'active', openCount: 0, maxOpens: 1, expiryHours: 24 },
    ]);
  });

  it.each([
    { name: 'whitespace, emoji and combining marks', text: '  p🔑👩‍💻e\u0301\n\tb=c \r\n' },
    { name: 'the largest allowed size', text: 'é'.repeat(MAX_CONTENT_BYTES.text / 2) },
  ])('preserves a paste with $name', async ({ text }) => {
    const { hostText } = await runScript([{ action: 'pasteText', value: text }, TAP_CREATE]);

    expect(await openLink(hostText)).toEqual({ type: 'text', text });
  });

  it('applies the limits, allow list and labels of a template', async () => {
    const labelRequest = { name: 'Work', color: '#7FB0FF' };
    const label = getBody(await user.request('POST', '/labels', labelRequest), 201);
    const settings = {
      expiryHours: 72,
      maxOpens: 3,
      ipAllow: ['10.0.0.0/8'],
      labelIds: [label.id],
    };
    await createTemplate(settings);

    await runScript([TYPE_SECRET, SELECT_TEMPLATE, TAP_CREATE]);

    expect(await listSecrets()).toMatchObject([settings]);
  });

  it('satisfies a policy that caps the expiry', async () => {
    await createOrganisation({ maxExpiryHours: 2, maxOpens: 1, requiredProtection: 'none' });

    await runScript([TYPE_SECRET, TAP_CREATE]);

    expect(await listSecrets()).toMatchObject([{ expiryHours: 2 }]);
  });

  it('satisfies a policy that requires a PIN', async () => {
    await createOrganisation({ maxExpiryHours: 24, maxOpens: 1, requiredProtection: 'pin' });

    const { hostText } = await runScript([
      TYPE_SECRET,
      { action: 'focusField', value: 'pin' },
      { action: 'typeText', value: '00 42' },
      TAP_CREATE,
    ]);

    expect(await listSecrets()).toMatchObject([{ hasPin: true }]);
    expect(await openLink(hostText, '0042')).toEqual({ type: 'text', text: SECRET_TEXT });
  });

  describe('with a template that requires an email check', () => {
    beforeEach(() => createTemplate({ protections: { ...NO_PROTECTIONS, email: true } }));

    function submitWithEmail(email: string): Promise<ScriptResult> {
      return runScript([
        TYPE_SECRET,
        SELECT_TEMPLATE,
        { action: 'focusField', value: 'email' },
        { action: 'typeText', value: email },
        TAP_CREATE,
      ]);
    }

    it('accepts an address with spaces around it and capitals', async () => {
      await submitWithEmail(' Name@Example.COM ');

      expect(await listSecrets()).toMatchObject([{ emailCheck: 'name@example.com' }]);
    });

    it("shows the server's message for an invalid address", async () => {
      expect(await submitWithEmail('name')).toEqual({
        statusText: 'Enter an email address such as name@example.com',
        draftPreview: SECRET_TEXT,
        hostText: '',
      });
    });
  });

  it('creates one secret when the user retries after a lost response', async () => {
    const proxyOrigin = await startTimeoutProxy(api.origin);

    const { hostText } = await runScript([TYPE_SECRET, TAP_CREATE, TAP_CREATE], proxyOrigin);

    expect(await listSecrets()).toHaveLength(1);
    expect(await openLink(hostText)).toEqual({ type: 'text', text: SECRET_TEXT });
  });

  it('asks to sign in once the session is revoked', async () => {
    getBody(await user.request('DELETE', '/auth/session'), 204);

    expect(await runScript([])).toMatchObject({ statusText: 'Open the app to sign in' });
  });

  it('shows "No connection" when the connection drops', async () => {
    const origin = await startServer((request) => request.socket.destroy());

    expect(await runScript([], origin)).toMatchObject({ statusText: 'No connection' });
  });

  it('does not follow a redirect', async () => {
    const origin = await startServer((request, response) => {
      response.writeHead(307, { location: `${api.origin}${request.url}` }).end();
    });

    expect(await runScript([], origin)).toMatchObject({
      statusText: 'The server isn’t answering properly (error 307).',
    });
  });
});
