import type { CreateSessionRequest, CreateSessionResponse, NonceResponse } from '@ebbkey/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequestSender } from './api/http';
import { getErrorMessage, UserFacingError } from './open';
import type { AuthorizationResult, ClientPlatform, RequestIdentityCredential } from './platform';
import { createSession, type Session, type SessionEndReason } from './session/session';
import { createSessionEntry, type StoredSession } from './session/stored-session';
import { createThemeStore, type ThemeState } from './stores/theme';

export interface SessionState {
  /** True until `restoreState` has read the stored session and theme. */
  isRestoring: boolean;
  session: Session | null;
  /** Explains to the user why they are signed out, if they did not ask for it. */
  notice: string | null;
}

export interface Client {
  platform: ClientPlatform;
  sessionStore: StoreApi<SessionState>;
  themeStore: StoreApi<ThemeState>;
  /** Reads the stored session, its cache and the theme. It sends no request and never rejects. */
  restoreState: () => Promise<void>;
  /** Signs in to the default instance; another server could replay a Google or Apple token. */
  signInWithIdentityToken: (
    provider: 'google' | 'apple',
    requestCredential: RequestIdentityCredential,
  ) => Promise<void>;
  /** Ends a browser sign-in that was started at `instanceUrl`. */
  signInWithAuthorization: (instanceUrl: string, result: AuthorizationResult) => Promise<void>;
}

export function createClient(platform: ClientPlatform): Client {
  const sessionEntry = createSessionEntry(platform.secureStore);
  const themeStore = createThemeStore(platform.cacheStore);
  const sessionStore = createStore<SessionState>(() => ({
    isRestoring: true,
    session: null,
    notice: null,
  }));

  function loadSession(storedSession: StoredSession): Promise<Session> {
    return createSession(platform, storedSession, (reason) => removeSession(storedSession, reason));
  }

  async function removeSession(
    { sessionToken }: StoredSession,
    reason: SessionEndReason,
  ): Promise<void> {
    if (sessionStore.getState().session?.sessionToken === sessionToken) {
      const notice = reason === 'unauthorized' ? 'You were signed out. Sign in again.' : null;
      sessionStore.setState({ session: null, notice });
    }
    // Another tab may have stored a newer session.
    if ((await sessionEntry.read())?.sessionToken === sessionToken) await sessionEntry.remove();
  }

  async function restoreState(): Promise<void> {
    try {
      const [storedSession] = await Promise.all([
        sessionEntry.read(),
        themeStore.getState().loadPreference(),
      ]);
      const session = storedSession === null ? null : await loadSession(storedSession);
      sessionStore.setState({ isRestoring: false, session });
    } catch (error) {
      sessionStore.setState({ isRestoring: false, notice: getErrorMessage(error) });
    }
  }

  async function signIn(instanceUrl: string, body: CreateSessionRequest): Promise<void> {
    const sendRequest = createRequestSender({ instanceUrl });
    const { sessionToken, user } = await sendRequest<CreateSessionResponse>(
      'POST',
      '/auth/session',
      { body },
    );
    const storedSession = { instanceUrl, sessionToken, user };
    await sessionEntry.write(storedSession);
    sessionStore.setState({ session: await loadSession(storedSession), notice: null });
  }

  return {
    platform,
    sessionStore,
    themeStore,
    restoreState,
    signInWithIdentityToken: async (provider, requestCredential) => {
      const instanceUrl = platform.defaultInstanceUrl;
      if (instanceUrl === '') {
        throw new UserFacingError('This build has no default instance. Use Company instance.');
      }
      const sendRequest = createRequestSender({ instanceUrl });
      const { nonce } = await sendRequest<NonceResponse>('POST', '/auth/nonce');
      const credential = await requestCredential(nonce);
      if (credential !== null) await signIn(instanceUrl, { provider, nonce, ...credential });
    },
    signInWithAuthorization: async (instanceUrl, { issuer, authorizationCode, codeVerifier }) => {
      // RFC 9207: without this check, one instance could relay another's sign-in and get its code.
      if (issuer !== instanceUrl) {
        throw new UserFacingError('The sign-in came from a different server. Check the address.');
      }
      await signIn(instanceUrl, { provider: 'instance', authorizationCode, codeVerifier });
    },
  };
}
