/** Above this many changed ids, one list request is cheaper than a request per id. */
const MAX_ITEM_REFRESH_COUNT = 10;

export interface ChangeQueueOptions {
  refreshItem: (id: string) => Promise<unknown>;
  refreshAll: () => Promise<void>;
}

/**
 * Returns a function that enqueues the id of a changed item. One batch is fetched at a time, so
 * responses apply in order and a burst of notifications costs few requests.
 */
export function createChangeQueue({
  refreshItem,
  refreshAll,
}: ChangeQueueOptions): (id: string) => void {
  const pendingIds = new Set<string>();
  let isProcessing = false;

  async function processQueue(): Promise<void> {
    isProcessing = true;
    while (pendingIds.size > 0) {
      const ids = [...pendingIds];
      pendingIds.clear();
      if (ids.length > MAX_ITEM_REFRESH_COUNT) await refreshAll();
      else await Promise.all(ids.map((id) => refreshItem(id))).catch(refreshAll);
    }
    isProcessing = false;
  }

  return (id) => {
    pendingIds.add(id);
    if (!isProcessing) void processQueue();
  };
}
