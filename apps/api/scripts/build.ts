import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });

const { metafile } = await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Dependencies are bundled too, which saves about 20 MiB of memory. The CommonJS ones need
  // `require` to load Node's own modules.
  banner: {
    js: `const require = (await import('node:module')).createRequire(import.meta.url);`,
  },
  metafile: true,
});

const STAND_IN_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\./;
const standInPaths = Object.keys(metafile.inputs).filter((path) =>
  STAND_IN_PATH_PATTERN.test(path),
);
if (standInPaths.length > 0) {
  await rm('dist', { recursive: true });
  throw new Error(`the build must not include dev/ or test/, got ${standInPaths.join(', ')}`);
}
