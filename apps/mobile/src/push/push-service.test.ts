import { createTestPlatform } from '@ebbkey/test/support/client-platform';
import { createPushService } from './push-service';

function createTestService(store = createTestPlatform('http://localhost').cacheStore) {
  const notificationCenter = {
    hasPermission: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn(),
    displayNotification: jest.fn(),
    cancelNotifications: jest.fn(),
    setTapListener: jest.fn(),
  };
  const scheduler = { start: jest.fn(), stop: jest.fn() };
  const createBackgroundScheduler = jest.fn().mockReturnValue(scheduler);
  const listPendingEnvelopeIds = jest.fn().mockResolvedValue([]);
  const push = createPushService({
    notificationCenter,
    createBackgroundScheduler,
    store,
    listPendingEnvelopeIds,
  });
  return {
    push,
    store,
    notificationCenter,
    scheduler,
    listPendingEnvelopeIds,
    runBackgroundTask: createBackgroundScheduler.mock.calls[0][0],
    tapNotification: notificationCenter.setTapListener.mock.calls[0][0],
    getDisplayedIds: () => notificationCenter.displayNotification.mock.calls.map(([{ id }]) => id),
  };
}

async function createRegisteredService() {
  const service = createTestService();
  await service.push.register('device-token');
  return service;
}

describe('delivery', () => {
  it('displays only the envelope id and a generic title', async () => {
    const { push, notificationCenter } = await createRegisteredService();

    await push.onEnvelopeUsed('envelope-1');

    expect(notificationCenter.displayNotification.mock.calls).toEqual([
      [{ id: 'envelope-1', title: 'An envelope has a new response' }],
    ]);
  });

  it('notifies of each pending envelope in the background task', async () => {
    const service = await createRegisteredService();
    service.listPendingEnvelopeIds.mockResolvedValue(['envelope-1', 'envelope-2']);

    await service.runBackgroundTask();

    expect(service.getDisplayedIds()).toEqual(['envelope-1', 'envelope-2']);
  });

  it('notifies once when a live update and the background task coincide', async () => {
    const service = await createRegisteredService();
    service.listPendingEnvelopeIds.mockResolvedValue(['envelope-1']);

    await Promise.all([service.push.onEnvelopeUsed('envelope-1'), service.runBackgroundTask()]);

    expect(service.getDisplayedIds()).toEqual(['envelope-1']);
  });

  it('skips in a new process the responses that an earlier process notified of', async () => {
    const firstProcess = await createRegisteredService();
    await firstProcess.push.onEnvelopeUsed('envelope-1');
    const secondProcess = createTestService(firstProcess.store);
    secondProcess.listPendingEnvelopeIds.mockResolvedValue(['envelope-1', 'envelope-2']);

    await secondProcess.runBackgroundTask();

    expect(secondProcess.getDisplayedIds()).toEqual(['envelope-2']);
  });

  it('tries again after a notification failed to display', async () => {
    const { push, notificationCenter } = await createRegisteredService();
    notificationCenter.displayNotification.mockRejectedValueOnce(new Error('display failed'));
    await expect(push.onEnvelopeUsed('envelope-1')).rejects.toThrow('display failed');

    await push.onEnvelopeUsed('envelope-1');

    expect(notificationCenter.displayNotification).toHaveBeenCalledTimes(2);
  });

  it('displays nothing without the permission', async () => {
    const { push, notificationCenter, getDisplayedIds } = await createRegisteredService();
    notificationCenter.hasPermission.mockResolvedValue(false);

    await push.onEnvelopeUsed('envelope-1');

    expect(getDisplayedIds()).toEqual([]);
  });
});

describe('registration', () => {
  it('schedules the background task', async () => {
    const { scheduler } = await createRegisteredService();

    expect(scheduler.start).toHaveBeenCalledTimes(1);
  });

  it('keeps foreground delivery when the system refuses background tasks', async () => {
    const { push, scheduler, getDisplayedIds } = createTestService();
    scheduler.start.mockRejectedValue(new Error('background refresh is off'));
    await expect(push.register('device-token')).rejects.toThrow('background refresh is off');

    await push.onEnvelopeUsed('envelope-1');

    expect(getDisplayedIds()).toEqual(['envelope-1']);
  });

  it('stops the background task and removes notifications on unregister', async () => {
    const { push, scheduler, notificationCenter } = await createRegisteredService();

    await push.unregister();

    expect(scheduler.stop).toHaveBeenCalledTimes(1);
    expect(notificationCenter.cancelNotifications).toHaveBeenCalledTimes(1);
  });

  it('displays nothing for a poll that was in flight at unregister', async () => {
    const service = await createRegisteredService();
    service.listPendingEnvelopeIds.mockResolvedValue(['envelope-1']);

    await Promise.all([service.runBackgroundTask(), service.push.unregister()]);

    expect(service.getDisplayedIds()).toEqual([]);
  });
});

describe('permission status', () => {
  it('is undetermined before the first request', async () => {
    const { push, notificationCenter } = createTestService();
    notificationCenter.hasPermission.mockResolvedValue(false);

    await expect(push.getPermissionStatus()).resolves.toBe('undetermined');
  });

  it('is denied after a refused request', async () => {
    const { push, notificationCenter } = createTestService();
    notificationCenter.hasPermission.mockResolvedValue(false);
    notificationCenter.requestPermission.mockResolvedValue(false);

    await expect(push.requestPermission()).resolves.toBe('denied');
    await expect(push.getPermissionStatus()).resolves.toBe('denied');
  });

  it('is granted once the system settings override a refusal', async () => {
    const { push, notificationCenter } = createTestService();
    notificationCenter.requestPermission.mockResolvedValue(false);
    await push.requestPermission();
    notificationCenter.hasPermission.mockResolvedValue(true);

    await expect(push.getPermissionStatus()).resolves.toBe('granted');
  });
});

describe('taps', () => {
  it('passes the envelope id to the subscriber', () => {
    const { push, tapNotification } = createTestService();
    const listener = jest.fn();
    push.subscribeToTaps(listener);

    tapNotification('envelope-1');

    expect(listener.mock.calls).toEqual([['envelope-1']]);
  });

  it('replays the tap that launched the app to the first subscriber only', () => {
    const { push, tapNotification } = createTestService();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    tapNotification('envelope-1');

    push.subscribeToTaps(firstListener);
    push.subscribeToTaps(secondListener);

    expect(firstListener.mock.calls).toEqual([['envelope-1']]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('does not call a listener that has unsubscribed', () => {
    const { push, tapNotification } = createTestService();
    const listener = jest.fn();
    const unsubscribe = push.subscribeToTaps(listener);

    unsubscribe();
    tapNotification('envelope-1');

    expect(listener).not.toHaveBeenCalled();
  });
});
