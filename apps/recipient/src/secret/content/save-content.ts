import { toContentFile } from '@ebbkey/client/open';
import type { SecretContent } from '@ebbkey/crypto';
import { createQrImage, renderQrPng } from './qr-image';

/** Safari reads an object URL only after the user has confirmed its download prompt. */
const OBJECT_URL_LIFETIME_MS = 300_000;

export function saveContent(content: SecretContent): void {
  if (content.type === 'qr') {
    startDownload('qr-code.png', renderQrPng(createQrImage(content.bytes)));
    return;
  }
  const { fileName, bytes } = toContentFile(content);
  // Never the sender's mimeType: an HTML or SVG blob would render with this page's origin.
  const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  startDownload(fileName, objectUrl);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}

function startDownload(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}
