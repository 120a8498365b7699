import { describe, expect, it, vi } from 'vitest';
import { createChangeQueue } from './change-queue';

function createTestQueue() {
  const refreshItem = vi.fn().mockResolvedValue(null);
  const refreshAll = vi.fn().mockResolvedValue(undefined);
  return { refreshItem, refreshAll, enqueueChange: createChangeQueue({ refreshItem, refreshAll }) };
}

describe('createChangeQueue', () => {
  it('merges repeated ids that arrive during a fetch', async () => {
    const { refreshItem, enqueueChange } = createTestQueue();

    ['a', 'a', 'a', 'a', 'b'].forEach(enqueueChange);

    await expect.poll(() => refreshItem.mock.calls.flat()).toEqual(['a', 'a', 'b']);
  });

  it('replaces a burst of ids with one refreshAll', async () => {
    const { refreshItem, refreshAll, enqueueChange } = createTestQueue();

    for (let index = 0; index < 1_000; index += 1) enqueueChange(String(index));

    await expect.poll(() => refreshAll).toHaveBeenCalledOnce();
    expect(refreshItem).toHaveBeenCalledOnce();
  });

  it('calls refreshAll when fetching an item fails', async () => {
    const { refreshItem, refreshAll, enqueueChange } = createTestQueue();
    refreshItem.mockRejectedValue(new Error('network error'));

    enqueueChange('a');

    await expect.poll(() => refreshAll).toHaveBeenCalledOnce();
  });
});
