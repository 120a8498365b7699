import { createQrImage, downloadFile, startDownload, type QrImage } from '@ebbkey/client/browser';
import { toContentFile } from '@ebbkey/client/open';
import type { SecretContent } from '@ebbkey/crypto';

const MIN_PNG_WIDTH_PIXELS = 740;

export function saveContent(content: SecretContent): void {
  if (content.type === 'qr') {
    startDownload('qr-code.png', renderQrPng(createQrImage(content.bytes)));
  } else {
    downloadFile(toContentFile(content));
  }
}

/** Returns a `data:` URL. PNG, because phones cannot add an SVG to their photo library. */
function renderQrPng({ moduleCount, pathData }: QrImage): string {
  const pixelsPerModule = Math.ceil(MIN_PNG_WIDTH_PIXELS / moduleCount);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = moduleCount * pixelsPerModule;
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('canvas.getContext("2d") returned null');

  context.scale(pixelsPerModule, pixelsPerModule);
  context.fillStyle = 'white';
  context.fillRect(0, 0, moduleCount, moduleCount);
  context.fillStyle = 'black';
  context.fill(new Path2D(pathData));
  return canvas.toDataURL('image/png');
}
