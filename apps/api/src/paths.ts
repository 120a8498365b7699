// This file and the bundles in dist/ are at the same depth, so the paths hold for both.
import { fileURLToPath } from 'node:url';
import type { PageDirectories } from './dependencies';

function resolveFromRoot(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolveFromRoot('infra/migrations');

export const BUILT_PAGE_DIRECTORIES: PageDirectories = {
  recipient: resolveFromRoot('apps/recipient/dist'),
  web: resolveFromRoot('apps/web/dist'),
};
