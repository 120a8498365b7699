import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

/** Writes `.br` and `.gz` beside each script and stylesheet. The API compresses nothing itself. */
export function compressAssets(): Plugin {
  return {
    name: 'ebbkey:compression',
    writeBundle: async ({ dir: outputDirectory = '' }, bundle) => {
      const fileNames = Object.keys(bundle).filter((fileName) => /\.(js|css)$/.test(fileName));
      await Promise.all(
        fileNames.map((fileName) => compressFile(path.join(outputDirectory, fileName))),
      );
    },
  };
}

async function compressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes));
}
