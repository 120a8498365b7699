import { MAX_PAGE_SIZE, type Envelope, type Page, type PageQuery } from '@ebbkey/shared';
import type { SendRequest } from './http';

/** Fetches up to `query.limit` items, in several requests if the server's pages are smaller. */
export async function listItems<Item>(
  sendRequest: SendRequest,
  path: string,
  query: PageQuery & Record<string, unknown>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let nextCursor = query.cursor ?? null;
  do {
    const limit = Math.min(query.limit - items.length, MAX_PAGE_SIZE);
    const page: Page<Item> = await sendRequest('GET', path, {
      query: { ...query, cursor: nextCursor, limit },
    });
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && items.length < query.limit);
  return { items, nextCursor };
}

export async function listAllItems<Item>(
  sendRequest: SendRequest,
  path: string,
  filter: object = {},
): Promise<Item[]> {
  return (await listItems<Item>(sendRequest, path, { ...filter, limit: Infinity })).items;
}

export function listPendingEnvelopes(sendRequest: SendRequest): Promise<Envelope[]> {
  return listAllItems(sendRequest, '/envelopes', { state: 'submitted' });
}
