import { startLiveUpdates, type Session } from '@ebbkey/client';
import { insertEnvelope, recordSubmission } from '@ebbkey/test/in-memory-server/index';
import { signInClient } from '@ebbkey/test/support/client-platform';
import { waitFor } from '@testing-library/react-native';
import { setUpInMemoryContext } from '../../test/support/in-memory-context';
import { connectPushService } from './connect-push-service';

const context = setUpInMemoryContext();

async function connectSignedInClient() {
  const { client } = await signInClient(context.device.platform, 'dev');
  await client.restoreState();
  const session = client.sessionStore.getState().session as Session;
  const push = {
    ...context.device.services.push,
    register: jest.fn().mockResolvedValue(undefined),
    unregister: jest.fn().mockResolvedValue(undefined),
    onEnvelopeUsed: jest.fn().mockResolvedValue(undefined),
  };
  return { session, push, disconnect: connectPushService(client, push) };
}

describe('connectPushService', () => {
  it('registers with the id of the signed-in user', async () => {
    const { session, push } = await connectSignedInClient();

    expect(push.register.mock.calls).toEqual([[session.account.store.getState().user.id]]);
  });

  it('unregisters at sign-out', async () => {
    const { session, push } = await connectSignedInClient();

    await session.signOut();

    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  it('reports only submitted envelopes', async () => {
    const { session, push } = await connectSignedInClient();
    insertEnvelope(context.account, { state: 'open' });
    const { id } = insertEnvelope(context.account, { state: 'submitted' });

    await session.refreshAll();

    expect(push.onEnvelopeUsed.mock.calls).toEqual([[id]]);
  });

  it('reports a submission that arrives as a live update', async () => {
    const { session, push } = await connectSignedInClient();
    const { id } = insertEnvelope(context.account);
    const stopLiveUpdates = startLiveUpdates(context.device.platform, session);
    await session.refreshAll();

    recordSubmission(context.account, id);

    await waitFor(() => expect(push.onEnvelopeUsed).toHaveBeenCalledWith(id)).finally(
      stopLiveUpdates,
    );
  });

  it('reports a submitted envelope that the list filter hides', async () => {
    const { session, push } = await connectSignedInClient();
    const { id } = insertEnvelope(context.account, { state: 'submitted' });
    await session.envelopes.updateFilter({ state: 'approved' });

    await session.refreshAll();

    expect(push.onEnvelopeUsed.mock.calls).toEqual([[id]]);
  });

  it('reports nothing after disconnecting', async () => {
    const { session, push, disconnect } = await connectSignedInClient();
    insertEnvelope(context.account, { state: 'submitted' });

    disconnect();
    await session.refreshAll();

    expect(push.onEnvelopeUsed).not.toHaveBeenCalled();
  });
});
