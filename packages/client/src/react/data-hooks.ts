import type {
  AccessEvent,
  DeletedSecret,
  Envelope,
  EnvelopeFilter,
  Secret,
  SecretFilter,
} from '@ebbkey/shared';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getErrorMessage } from '../open';
import type { Collection } from '../stores/collection';
import type { ListState, PagedList } from '../stores/paged-list';
import { useSession } from './context';

export type ListResult<Item> = ListState<Item> & Omit<PagedList<Item>, 'store'>;

export interface CollectionResult<Item, Filter> extends ListResult<Item> {
  filter: Partial<Filter>;
  updateFilter: (change: Partial<Filter>) => Promise<void>;
}

export interface ItemResult<Item> {
  /** `undefined` until it is known; `null` if it does not exist. */
  item: Item | null | undefined;
  errorMessage: string | null;
}

export function useSecrets(): CollectionResult<Secret, SecretFilter> {
  return useCollection(useSession().secrets);
}

export function useEnvelopes(): CollectionResult<Envelope, EnvelopeFilter> {
  return useCollection(useSession().envelopes);
}

export function useSecret(id: string): ItemResult<Secret> {
  return useCollectionItem(useSession().secrets, id);
}

export function useEnvelope(id: string): ItemResult<Envelope> {
  return useCollectionItem(useSession().envelopes, id);
}

/** Reloads whenever the server reports a change to the secret. */
export function useAccessLog(secretId: string): ListResult<AccessEvent> {
  const { secrets } = useSession();
  const accessLog = useMemo(() => secrets.createAccessLog(secretId), [secrets, secretId]);
  const latestSecret = useStore(secrets.itemStore, (secretsById) => secretsById.get(secretId));
  return usePagedList(accessLog, latestSecret);
}

export function useDeletedSecrets(): ListResult<DeletedSecret> {
  const { secrets } = useSession();
  return usePagedList(useMemo(() => secrets.createDeletedSecretList(), [secrets]));
}

/** Loads `list` on mount, with every `refreshAll`, and whenever `reloadTrigger` changes. */
export function usePagedList<Item>(
  list: PagedList<Item>,
  reloadTrigger?: unknown,
): ListResult<Item> {
  const { store, refreshList, loadNextPage } = list;
  const refreshCount = useStore(useSession().refreshCountStore);
  useEffect(() => {
    void refreshList();
  }, [refreshList, refreshCount, reloadTrigger]);
  return { ...useStore(store), refreshList, loadNextPage };
}

/** `item` is the envelope's link, or `null` if this device does not hold its private key. */
export function useEnvelopeLink(id: string): ItemResult<string> {
  const { value, errorMessage } = useLoadedValue(useSession().envelopes.getEnvelopeLink, id);
  return { item: value, errorMessage };
}

function useCollection<Item, Filter>(
  collection: Collection<Item, Filter>,
): CollectionResult<Item, Filter> {
  const { store, filterStore, refreshList, loadNextPage, updateFilter } = collection;
  return {
    ...useStore(store),
    filter: useStore(filterStore),
    refreshList,
    loadNextPage,
    updateFilter,
  };
}

function useCollectionItem<Item extends { id: string }, Filter>(
  collection: Collection<Item, Filter>,
  id: string,
): ItemResult<Item> {
  const listedItem = useStore(collection.store, ({ items }) =>
    items.find((item) => item.id === id),
  );
  const fetchedItem = useStore(collection.itemStore, (itemsById) => itemsById.get(id));
  const { errorMessage } = useLoadedValue(collection.refreshItem, id);
  return { item: listedItem ?? fetchedItem, errorMessage };
}

interface LoadResult<Value> {
  id: string;
  value?: Value;
  errorMessage: string | null;
}

/** Calls `loadValue` on mount and with every `refreshAll`. */
function useLoadedValue<Value>(
  loadValue: (id: string) => Promise<Value>,
  id: string,
): LoadResult<Value> {
  const refreshCount = useStore(useSession().refreshCountStore);
  const [result, setResult] = useState<LoadResult<Value> | null>(null);
  useEffect(() => {
    let isCurrent = true;
    loadValue(id).then(
      (value) => {
        if (isCurrent) setResult({ id, value, errorMessage: null });
      },
      (error: unknown) => {
        if (isCurrent) setResult({ id, errorMessage: getErrorMessage(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, id, refreshCount]);
  return result?.id === id ? result : { id, errorMessage: null };
}
