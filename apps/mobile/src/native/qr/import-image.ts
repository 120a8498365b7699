import { unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { QrImportResult } from '../../services';
import { getFileSystemPath } from '../file-uri';
import { deleteTemporaryFiles } from '../temporary-files';
import { decodeImage } from './decode-image';

const MAX_SIDE_PIXELS = 1600;
const ANDROID_PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export async function importQrImage(): Promise<QrImportResult> {
  const response = await launchImageLibrary({ mediaType: 'photo' });
  if (response.didCancel) return { status: 'cancelled' };
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`launchImageLibrary returned no image: ${String(response.errorCode)}`);
  }

  const copyPath = getFileSystemPath(uri);
  try {
    const bytes = await decodeImage(await Images.loadFromFileAsync(copyPath), MAX_SIDE_PIXELS);
    return bytes ? { status: 'decoded', bytes } : { status: 'not_found' };
  } finally {
    await unlink(copyPath);
    // On Android the picker writes a second copy to the cache and does not report its path.
    await deleteTemporaryFiles(ANDROID_PICKER_COPY_PREFIX);
  }
}
