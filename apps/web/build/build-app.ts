// A script for tsx rather than a vite.config.ts, because the design tokens are TypeScript source.
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { build, type Plugin } from 'vite';
import { compressAssets } from './compression-plugin';
import { provideDesignTokens } from './design-tokens-plugin';

const BASE_PATH = '/app/';

/** Delays the first paint until the stored theme is applied. Vite drops this attribute from source. */
const renderBlockingPlugin: Plugin = {
  name: 'ebbkey:render-blocking',
  transformIndexHtml: (html) => html.replace('<script ', '<script blocking="render" '),
};

await build({
  root: path.resolve(import.meta.dirname, '..'),
  configFile: false,
  base: BASE_PATH,
  plugins: [react(), provideDesignTokens(BASE_PATH), renderBlockingPlugin, compressAssets()],
  build: {
    // The Content Security Policy allows no data: URL.
    assetsInlineLimit: 0,
    license: { fileName: 'licences.md' },
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react/ }] } },
    },
  },
});
