import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll } from 'vitest';

/** The script contains a style tag as text, which must not be taken for an element. */
export const INLINE_SCRIPT = 'console.log("<style>a{}</style>")';
export const INLINE_STYLE = 'body{margin:0}';
export const SECRET_HTML = `<script type="module">${INLINE_SCRIPT}</script><style rel="stylesheet">${INLINE_STYLE}</style>`;
export const ENVELOPE_HTML = '<title>Envelope</title>';
export const WEB_APP_HTML = '<script type="module" src="/app/assets/index-1a2b.js"></script>';
export const ASSET_SCRIPT = 'export {};';

/** Returns a temporary root directory with small pages at the paths of the real builds. */
export function usePageFixtures(): string {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'ebbkey-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  const files = {
    'apps/recipient/dist/secret.html': SECRET_HTML,
    'apps/recipient/dist/envelope.html': ENVELOPE_HTML,
    'apps/web/dist/index.html': WEB_APP_HTML,
    'apps/web/dist/favicon.svg': '<svg/>',
    'apps/web/dist/assets/index-1a2b.js': ASSET_SCRIPT,
    'apps/web/dist/assets/index-1a2b.js.br': brotliCompressSync(ASSET_SCRIPT),
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(rootDirectory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  return rootDirectory;
}
