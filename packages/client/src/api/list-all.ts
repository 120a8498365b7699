import { MAX_PAGE_SIZE, type Envelope, type Page } from '@ebbkey/shared';
import type { SendRequest } from './http';

/** Follows `nextCursor` to the end of a list. */
export async function listAllItems<Item>(
  sendRequest: SendRequest,
  path: string,
  filter: object = {},
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const query: object = { ...filter, cursor, limit: MAX_PAGE_SIZE };
    const page = await sendRequest<Page<Item>>('GET', path, { query });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export function listPendingEnvelopes(sendRequest: SendRequest): Promise<Envelope[]> {
  return listAllItems(sendRequest, '/envelopes', { state: 'submitted' });
}
