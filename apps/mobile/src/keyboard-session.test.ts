import { createClient } from '@ebbkey/client';
import { signInClient } from '@ebbkey/test/support/client-platform';
import { setUpInMemoryContext } from '../test/support/in-memory-context';
import { connectKeyboardSession } from './keyboard-session';

const context = setUpInMemoryContext();

function launchClient() {
  const { platform, keyboard } = context.device.services;
  const client = createClient(platform);
  connectKeyboardSession(client, keyboard);
  return { client, keyboard };
}

describe('connectKeyboardSession', () => {
  it('shares the address and token of a restored session', async () => {
    const { session } = await signInClient(context.device.platform, 'dev');
    const { client, keyboard } = launchClient();

    await client.restoreState();

    expect(keyboard.shareSession).toHaveBeenCalledWith({
      instanceUrl: context.server.origin,
      sessionToken: session.sessionToken,
    });
  });

  it('clears nothing while the session is being restored', () => {
    const { keyboard } = launchClient();

    expect(keyboard.clearSession).not.toHaveBeenCalled();
  });

  it('clears the copy when no session is stored at launch', async () => {
    const { client, keyboard } = launchClient();

    await client.restoreState();

    expect(keyboard.clearSession).toHaveBeenCalledTimes(1);
  });

  it('clears the copy at sign-out', async () => {
    await signInClient(context.device.platform, 'dev');
    const { client, keyboard } = launchClient();
    await client.restoreState();

    await client.sessionStore.getState().session?.signOut();

    expect(keyboard.clearSession).toHaveBeenCalledTimes(1);
  });
});
