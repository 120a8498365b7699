import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: './compile-cores.ts',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
