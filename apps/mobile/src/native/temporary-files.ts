import {
  TemporaryDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import { randomUUID } from 'react-native-quick-crypto';
import { formatFileUri } from './file-uri';

export const TEMPORARY_DIRECTORY_PREFIX = 'ebbkey-';

interface TemporaryFile {
  uri: string;
  dispose: () => Promise<void>;
}

/** The base64 conversion and the write both run in native code. */
export async function writeTemporaryFile(
  fileName: string,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  const directoryPath = `${TemporaryDirectoryPath}/${TEMPORARY_DIRECTORY_PREFIX}${randomUUID()}`;
  const filePath = `${directoryPath}/${fileName}`;
  const dispose = (): Promise<void> => unlink(directoryPath);
  await mkdir(directoryPath);
  try {
    await writeFile(filePath, fromByteArray(bytes), 'base64');
  } catch (error) {
    await dispose();
    throw error;
  }
  return { uri: formatFileUri(filePath), dispose };
}

export async function deleteTemporaryFiles(namePrefix: string): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  const matches = entries.filter(({ name }) => name.startsWith(namePrefix));
  await Promise.all(matches.map(({ path }) => unlink(path)));
}
