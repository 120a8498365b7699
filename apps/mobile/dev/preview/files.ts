import { downloadFile, toPickedFile } from '@ebbkey/client/browser';
import { sanitizeFileName } from '@ebbkey/shared';
import type { FileService } from '../../src/services';

/** Opens the browser's file chooser. Resolves with `null` on cancellation. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const fileService: FileService = {
  pickFile: async () => {
    const file = await chooseFile();
    return file && toPickedFile(file);
  },
  saveFile: (fileName, bytes) => {
    downloadFile({ fileName: sanitizeFileName(fileName), bytes });
    return Promise.resolve(true);
  },
};
