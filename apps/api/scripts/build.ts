import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

await rm('dist', { recursive: true, force: true });

const { metafile } = await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Workspace packages are TypeScript source, so they are bundled. Node loads the others.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@ebbkey/')),
  metafile: true,
});

// Anything else is a stand-in, a test, or a package that is missing from `dependencies`.
const PRODUCTION_SOURCE_PATTERN = /^(\.\.\/\.\.\/packages\/shared\/)?src\/(?!.*\.test\.)/;
const unexpectedPaths = Object.keys(metafile.inputs).filter(
  (path) => !PRODUCTION_SOURCE_PATTERN.test(path),
);
if (unexpectedPaths.length > 0) {
  await rm('dist', { recursive: true });
  throw new Error(
    `the build must contain production source only, got ${unexpectedPaths.join(', ')}`,
  );
}
