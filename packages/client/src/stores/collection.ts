import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@ebbkey/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreNotFound } from '../open';
import type { CacheEntry } from './account-cache';
import { createPagedList, type PagedList } from './paged-list';

interface CollectionItem {
  id: string;
  createdAt: string;
}

export interface CollectionOptions<Item, Filter> {
  fetchPage: (query: Partial<Filter> & PageQuery) => Promise<Page<Item>>;
  fetchItem: (id: string) => Promise<Item>;
  /** The server's filter, repeated on the device for live updates and for offline use. */
  matchesFilter: (item: Item, filter: Partial<Filter>) => boolean;
  cacheEntry: CacheEntry<Item[]>;
}

/** A filtered, paged list of the user's records that stays current and survives going offline. */
export interface Collection<Item, Filter> extends PagedList<Item> {
  filterStore: StoreApi<Partial<Filter>>;
  /** Items that were fetched or changed one by one, whatever the filter. `null` means deleted. */
  itemStore: StoreApi<ReadonlyMap<string, Item | null>>;
  /** Merges `change` into the filter; `undefined` clears a property. */
  updateFilter: (change: Partial<Filter>) => Promise<void>;
  loadCache: () => Promise<void>;
  /** Resolves with `null` if the item no longer exists. */
  refreshItem: (id: string) => Promise<Item | null>;
  /** Records what the server has confirmed. `null` removes the item. */
  setItem: (id: string, item: Item | null) => void;
}

export function createCollection<Item extends CollectionItem, Filter extends object>(
  options: CollectionOptions<Item, Filter>,
): Collection<Item, Filter> {
  const { matchesFilter, cacheEntry } = options;
  const filterStore = createStore<Partial<Filter>>(() => ({}));
  const itemStore = createStore<ReadonlyMap<string, Item | null>>(() => new Map());
  const list = createPagedList(fetchPage);
  /** The newest items of the unfiltered list. */
  let cachedItems: Item[] = [];

  async function fetchPage(query: PageQuery): Promise<Page<Item>> {
    const filter = filterStore.getState();
    const itemsAtStart = itemStore.getState();
    let page = await options.fetchPage({ ...filter, ...query });

    // The server may have read this page before a change that it has confirmed since.
    for (const [id, item] of itemStore.getState()) {
      if (item !== itemsAtStart.get(id)) page = mergeItem(page, id, applyFilter(item));
    }
    const isUnfiltered = Object.values(filter).every((value) => !value);
    if (isUnfiltered && query.cursor === undefined) saveCache(page.items);
    return page;
  }

  function applyFilter(item: Item | null): Item | null {
    return item !== null && matchesFilter(item, filterStore.getState()) ? item : null;
  }

  function saveCache(items: Item[]): void {
    cachedItems = items.slice(0, MAX_PAGE_SIZE);
    cacheEntry.write(cachedItems);
  }

  function showCachedItems(): void {
    const items = cachedItems.filter((item) => matchesFilter(item, filterStore.getState()));
    list.store.setState({ items, nextCursor: null, status: 'loading' });
  }

  async function loadCache(): Promise<void> {
    cachedItems = (await cacheEntry.read()) ?? [];
    showCachedItems();
  }

  function updateFilter(change: Partial<Filter>): Promise<void> {
    filterStore.setState(change);
    showCachedItems();
    return list.refreshList();
  }

  function setItem(id: string, item: Item | null): void {
    itemStore.setState((itemsById) => new Map(itemsById).set(id, item), true);
    list.store.setState((page) => mergeItem(page, id, applyFilter(item)));
    saveCache(mergeItem({ items: cachedItems, nextCursor: null }, id, item).items);
  }

  async function refreshItem(id: string): Promise<Item | null> {
    const itemAtStart = itemStore.getState().get(id);
    const item = await options.fetchItem(id).catch(ignoreNotFound);
    // Another response arrived meanwhile, and only a new request can tell which one is current.
    if (itemStore.getState().get(id) !== itemAtStart) return refreshItem(id);
    setItem(id, item);
    return item;
  }

  return { ...list, filterStore, itemStore, updateFilter, loadCache, refreshItem, setItem };
}

/** Replaces, inserts or (for `null`) removes an item, keeping the newest first. */
function mergeItem<Item extends CollectionItem>(
  { items, nextCursor }: Page<Item>,
  id: string,
  item: Item | null,
): Page<Item> {
  if (item === null) return { items: items.filter((listed) => listed.id !== id), nextCursor };
  if (items.some((listed) => listed.id === id)) {
    return { items: items.map((listed) => (listed.id === id ? item : listed)), nextCursor };
  }
  const newerItems = items.filter((listed) => listed.createdAt > item.createdAt);
  const olderItems = items.slice(newerItems.length);
  const belongsToLaterPage = olderItems.length === 0 && nextCursor !== null;
  return { items: belongsToLaterPage ? items : [...newerItems, item, ...olderItems], nextCursor };
}
