import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@ebbkey/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorMessage } from '../open';

const FIRST_PAGE_SIZE = 50;
/** A refresh reloads the rows that the user has scrolled through, within the server's rate limit. */
const MAX_REFRESH_SIZE = 10 * MAX_PAGE_SIZE;

export interface ListState<Item> extends Page<Item> {
  /** `loading` covers the first page, during which `items` may still hold cached rows. */
  status: 'loading' | 'loading_more' | 'idle';
  /** Why the last load failed. `items` keeps its rows. */
  errorMessage: string | null;
}

/** The load functions never reject; they report a failure through `errorMessage`. */
export interface PagedList<Item> {
  store: StoreApi<ListState<Item>>;
  refreshList: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export function createPagedList<Item extends { id: string }>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): PagedList<Item> {
  const store = createStore<ListState<Item>>(() => ({
    items: [],
    nextCursor: null,
    status: 'loading',
    errorMessage: null,
  }));
  let latestLoadId = 0;
  let latestRefresh = Promise.resolve();

  /** A later load supersedes this one, whichever response arrives first. */
  async function loadPage(query: PageQuery): Promise<void> {
    const loadId = ++latestLoadId;
    try {
      const page = await fetchPage(query);
      if (loadId !== latestLoadId) return;
      const items =
        query.cursor === undefined ? page.items : appendItems(store.getState().items, page.items);
      store.setState({ items, nextCursor: page.nextCursor, status: 'idle', errorMessage: null });
    } catch (error) {
      if (loadId !== latestLoadId) return;
      store.setState({ status: 'idle', errorMessage: getErrorMessage(error) });
    }
  }

  /** Leaves `status` as it is, so that a background refresh does not replace an empty state. */
  function refreshList(): Promise<void> {
    const loadedCount = store.getState().items.length;
    const limit = Math.min(Math.max(loadedCount, FIRST_PAGE_SIZE), MAX_REFRESH_SIZE);
    latestRefresh = loadPage({ limit });
    return latestRefresh;
  }

  async function loadNextPage(): Promise<void> {
    // Superseding a refresh would keep the outdated rows that it was about to replace.
    await latestRefresh;
    const { status, nextCursor } = store.getState();
    if (status !== 'idle' || nextCursor === null) return;
    store.setState({ status: 'loading_more' });
    await loadPage({ cursor: nextCursor, limit: MAX_PAGE_SIZE });
  }

  return { store, refreshList, loadNextPage };
}

/** A list whose single page holds every item. */
export function createCompleteList<Item extends { id: string }>(
  fetchItems: () => Promise<Item[]>,
): PagedList<Item> {
  return createPagedList(async () => ({ items: await fetchItems(), nextCursor: null }));
}

function appendItems<Item extends { id: string }>(items: Item[], nextItems: Item[]): Item[] {
  const listedIds = new Set(items.map(({ id }) => id));
  return [...items, ...nextItems.filter(({ id }) => !listedIds.has(id))];
}
