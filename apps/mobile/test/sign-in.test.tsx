import { REQUEST_TIMEOUT_MS, SESSION_STORAGE_KEY } from '@ebbkey/client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { enterText, findHeading, pressButton, renderApp, restartApp } from './support/app';
import { setUpInMemoryContext } from './support/in-memory-context';

const context = setUpInMemoryContext();

function mockBrowserSignIn(issuer = context.server.origin) {
  return jest
    .mocked(context.device.services.signIn.browser)
    .mockResolvedValue({ authorizationCode: 'dev-token', codeVerifier: 'verifier', issuer });
}

async function submitInstanceAddress(address: string) {
  renderApp(context.device);
  await pressButton('Company instance');
  await enterText('Instance address', address);
  await pressButton('Continue');
}

describe('Google and Apple', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  it.each(['Continue with Google', 'Continue with Apple'])('%s opens Secrets', async (label) => {
    renderApp(context.device);
    await pressButton(label);
    expect(await findHeading('Secrets')).toBeOnTheScreen();
  });

  it('signs in with Apple in the browser where there is no native Apple sign-in', async () => {
    context.device.services.signIn.apple = null;
    const signInWithBrowser = mockBrowserSignIn();
    renderApp(context.device);

    await pressButton('Continue with Apple');

    await findHeading('Secrets');
    expect(signInWithBrowser).toHaveBeenCalledWith({
      instanceUrl: context.server.origin,
      provider: 'apple',
    });
  });

  it('shows no error when the user cancels', async () => {
    context.device.services.signIn.google = async () => null;
    renderApp(context.device);

    await pressButton('Continue with Google');

    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('shows the refusal of an identity token inline', async () => {
    context.device.services.signIn.google = async () => ({ identityToken: 'invalid' });
    renderApp(context.device);
    await pressButton('Continue with Google');
    expect(await screen.findByRole('alert')).toHaveTextContent('Sign-in was refused');
  });

  it('shows an unreachable server inline', async () => {
    context.server.network.setOffline(true);
    renderApp(context.device);
    await pressButton('Continue with Google');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });

  it('shows progress until the request times out', async () => {
    context.server.network.pauseRoute('POST /auth/nonce');
    renderApp(context.device);
    await findHeading('ebbkey');
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });

    await pressButton('Continue with Google');
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

    expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
  });
});

describe('Company instance', () => {
  it('signs in at the origin of the typed address', async () => {
    const signInWithBrowser = mockBrowserSignIn();
    await submitInstanceAddress(` ${context.server.origin}/app/ `);
    await findHeading('Secrets');
    expect(signInWithBrowser).toHaveBeenCalledWith({ instanceUrl: context.server.origin });
  });

  it('explains an invalid address without opening the browser', async () => {
    await submitInstanceAddress('not an address');
    expect(await screen.findByRole('alert')).toHaveTextContent(/such as secrets\.example\.com/);
    expect(context.device.services.signIn.browser).not.toHaveBeenCalled();
  });

  it('discards a code that another issuer sent', async () => {
    mockBrowserSignIn('https://other.example.test');
    await submitInstanceAddress(context.server.origin);
    expect(await screen.findByRole('alert')).toHaveTextContent(/different server/);
    expect(context.server.network.requestLines).not.toContain('POST /auth/session');
  });
});

describe('the session', () => {
  beforeEach(async () => {
    renderApp(context.device);
    await pressButton('Continue with Google');
    await findHeading('Secrets');
  });

  it('keeps its token in the secure store only', () => {
    const { secureStore, cacheStore } = context.device.platform;
    const { sessionToken } = JSON.parse(String(secureStore.entries.get(SESSION_STORAGE_KEY)));
    expect(sessionToken).toHaveLength(43);
    expect([...cacheStore.entries].join()).not.toContain(sessionToken);
  });

  it('survives a restart', async () => {
    restartApp(context.device);
    expect(await findHeading('Secrets')).toBeOnTheScreen();
  });

  it('is shared with the keyboard', async () => {
    await waitFor(() =>
      expect(context.device.services.keyboard.shareSession).toHaveBeenCalledWith({
        instanceUrl: context.server.origin,
        sessionToken: expect.any(String),
      }),
    );
  });

  it('returns to Sign-in with an explanation after a 401', async () => {
    await screen.findByText('No secrets yet');
    context.server.revokeSessions();
    context.device.platform.emitConnectivity(true);
    expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
  });
});
