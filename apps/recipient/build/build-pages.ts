import path from 'node:path';
import { build } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';
import { injectDesignTokens } from './design-tokens-plugin';

const PAGE_FILES = ['secret.html', 'envelope.html'];
const root = path.resolve(import.meta.dirname, '..');

// One build per page, so that they share no chunk and each contains only its own code.
for (const pageFile of PAGE_FILES) {
  await build({
    root,
    configFile: false,
    plugins: [injectDesignTokens(), viteSingleFile()],
    build: {
      emptyOutDir: false,
      modulePreload: false,
      rolldownOptions: { input: path.join(root, pageFile) },
    },
  });
}
