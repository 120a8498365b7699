import type { Page, Secret, SecretFilter } from '@ebbkey/shared';
import { describe, expect, it, vi } from 'vitest';
import { createDeferred, createTestSecret } from '../../test/fixtures';
import { ApiError, createNetworkError } from '../open';
import { createCollection } from './collection';

const newer = createTestSecret({ id: 'newer', createdAt: '2027-07-01T03:00:00.000Z' });
const middle = createTestSecret({
  id: 'middle',
  createdAt: '2027-07-01T02:00:00.000Z',
  state: 'locked',
});
const older = createTestSecret({ id: 'older', createdAt: '2027-07-01T01:00:00.000Z' });

async function loadCollection(items: Secret[], nextCursor: string | null = null) {
  const fetchPage = vi.fn().mockResolvedValue({ items, nextCursor });
  const fetchItem = vi.fn();
  const collection = createCollection<Secret, SecretFilter>({
    fetchPage,
    fetchItem,
    matchesFilter: (secret, { state }) => state === undefined || secret.state === state,
    cacheEntry: { read: vi.fn(), write: vi.fn() },
  });
  await collection.refreshList();
  return { ...collection, fetchPage, fetchItem, getItems: () => collection.store.getState().items };
}

describe('createCollection', () => {
  it('appends the next page', async () => {
    const collection = await loadCollection([newer], 'cursor');
    collection.fetchPage.mockResolvedValue({ items: [middle], nextCursor: null });

    await collection.loadNextPage();

    expect(collection.getItems()).toEqual([newer, middle]);
  });

  it('inserts a changed item in order of creation', async () => {
    const collection = await loadCollection([newer, older]);

    collection.setItem(middle.id, middle);

    expect(collection.getItems()).toEqual([newer, middle, older]);
  });

  it('leaves out a changed item that belongs to a later page', async () => {
    const collection = await loadCollection([newer], 'cursor');

    collection.setItem(older.id, older);

    expect(collection.getItems()).toEqual([newer]);
  });

  it('removes an item whose fetch answers 404', async () => {
    const collection = await loadCollection([newer, older]);
    collection.fetchItem.mockRejectedValue(new ApiError(404, 'not_found', 'Not found'));

    await collection.refreshItem(newer.id);

    expect(collection.getItems()).toEqual([older]);
  });

  it('keeps a lock that was confirmed while an older page was in flight', async () => {
    const collection = await loadCollection([newer]);
    const stalePage = createDeferred<Page<Secret>>();
    collection.fetchPage.mockReturnValue(stalePage.promise);

    const refresh = collection.refreshList();
    collection.setItem(newer.id, { ...newer, state: 'locked' });
    stalePage.resolve({ items: [newer], nextCursor: null });
    await refresh;

    expect(collection.getItems()).toMatchObject([{ state: 'locked' }]);
  });

  it('keeps a lock that was confirmed while an older fetch of the item was in flight', async () => {
    const collection = await loadCollection([newer]);
    const lockedSecret: Secret = { ...newer, state: 'locked' };
    const staleItem = createDeferred<Secret>();
    collection.fetchItem.mockReturnValueOnce(staleItem.promise).mockResolvedValue(lockedSecret);

    const refresh = collection.refreshItem(newer.id);
    collection.setItem(newer.id, lockedSecret);
    staleItem.resolve(newer);
    await refresh;

    expect(collection.getItems()).toEqual([lockedSecret]);
  });

  it('discards the response for an earlier filter', async () => {
    const collection = await loadCollection([middle]);
    const stalePage = createDeferred<Page<Secret>>();
    collection.fetchPage.mockReturnValueOnce(stalePage.promise);

    const earlierUpdate = collection.updateFilter({ state: 'active' });
    await collection.updateFilter({ state: 'locked' });
    stalePage.resolve({ items: [newer], nextCursor: null });
    await earlierUpdate;

    expect(collection.getItems()).toEqual([middle]);
  });

  it('filters the cached items when the server is unreachable', async () => {
    const collection = await loadCollection([newer, middle, older]);
    collection.fetchPage.mockRejectedValue(createNetworkError());

    await collection.updateFilter({ state: 'active' });

    expect(collection.getItems()).toEqual([newer, older]);
  });
});
