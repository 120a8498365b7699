import type { CollectionResult } from '@ebbkey/client/react';
import { useLayoutEffect } from 'react';

/** Gives `collection` the page's `filter`, and reloads it only when that differs from its own. */
export function useAppliedFilter<Filter extends object>(
  collection: CollectionResult<unknown, Filter>,
  filter: Filter,
): void {
  const names = Object.keys(filter) as (keyof Filter)[];
  const isApplied = names.every((name) => filter[name] === collection.filter[name]);
  useLayoutEffect(() => {
    if (!isApplied) void collection.updateFilter(filter);
  });
}
