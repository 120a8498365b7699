import { readFile } from '@dr.pogodin/react-native-fs';
import { UserFacingError, type PickedFile } from '@ebbkey/client';
import type { Bytes } from '@ebbkey/crypto';
import { sanitizeFileName } from '@ebbkey/shared';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { FileService } from '../services';
import { catchCancellation } from './cancellation';
import { getFileSystemPath } from './file-uri';
import { writeTemporaryFile } from './temporary-files';

const BINARY_MIME_TYPE = 'application/octet-stream';

export const fileService: FileService = { pickFile, saveFile };

async function pickFile(): Promise<PickedFile | null> {
  // Mode `open` reads the original. Mode `import` would copy the plaintext into the app on iOS.
  const documents = await catchCancellation('documentPicker', pick({ mode: 'open' }));
  if (documents === null) return null;

  const [{ uri, name, size, type }] = documents;
  if (size === null) {
    throw new UserFacingError('This file can’t be read from there. Save it to your phone first.');
  }
  return {
    fileName: name ?? '',
    mimeType: type ?? BINARY_MIME_TYPE,
    sizeBytes: size,
    readBytes: async () => toByteArray(await readFile(getFileSystemPath(uri), 'base64')) as Bytes,
  };
}

async function saveFile(untrustedFileName: string, bytes: Bytes): Promise<boolean> {
  const fileName = sanitizeFileName(untrustedFileName);
  // iOS suggests the source file's name. Android takes the name as an option, and its file system
  // would refuse a source name of more than 255 bytes.
  const sourceName = Platform.OS === 'ios' ? fileName : 'source';
  const { uri, dispose } = await writeTemporaryFile(sourceName, bytes);
  const documents = await catchCancellation(
    'documentPicker',
    saveDocuments({ sourceUris: [uri], fileName, mimeType: BINARY_MIME_TYPE, copy: true }),
  ).finally(dispose);
  if (documents === null) return false;

  // Android reports a successful copy of zero bytes as an error.
  const [{ error }] = documents;
  if (error && bytes.length > 0) throw new Error(`saveDocuments failed: ${error}`);
  return true;
}
