import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const STAND_IN_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\./;

/**
 * Writes one self-contained bundle per entry point. Paths are relative to the working directory.
 * @throws without writing anything if an entry point reaches `dev/` or `test/`.
 */
export async function bundleApi(entryPoints: string[], outputDirectory: string): Promise<void> {
  const { metafile, outputFiles } = await build({
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Dependencies are bundled too, which saves about 20 MiB of memory. The CommonJS ones need
    // `require` to load Node's own modules.
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
    // Node keeps the source in memory. Names stay, for the stack frames in the log.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    metafile: true,
    write: false,
  });

  const standInPaths = Object.keys(metafile.inputs).filter((path) =>
    STAND_IN_PATH_PATTERN.test(path),
  );
  if (standInPaths.length > 0) {
    throw new Error(`the build must not include dev/ or test/, got ${standInPaths.join(', ')}`);
  }

  await mkdir(outputDirectory, { recursive: true });
  for (const { path, contents } of outputFiles) await writeFile(path, contents);
}
