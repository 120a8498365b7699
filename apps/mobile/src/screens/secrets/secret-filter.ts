import type { SecretFilter } from '@ebbkey/shared';

/** Passed to `updateFilter`, it shows every secret and closes the search field. */
export const EMPTY_FILTER: SecretFilter = {
  state: undefined,
  labelId: undefined,
  search: undefined,
};

export function isFilterActive(filter: SecretFilter): boolean {
  return Object.values(filter).some(Boolean);
}
