import { serializeContent, type SecretContent } from '@ebbkey/crypto';
import { sanitizeFileName } from '@ebbkey/shared/core';
import { createQrImage, renderQrPng } from './qr-image';

const FILE_NAMES = {
  text: 'secret.txt',
  credentials: 'credentials.json',
  structured: 'secret.json',
  qr: 'qr-code.png',
};

/** Safari reads an object URL only after the user has confirmed its download prompt. */
const OBJECT_URL_LIFETIME_MS = 300_000;

/** Starts a browser download of `content`. */
export function saveContent(content: SecretContent): void {
  const link = document.createElement('a');
  link.download =
    content.type === 'file' ? sanitizeFileName(content.fileName) : FILE_NAMES[content.type];
  link.href =
    content.type === 'qr' ? renderQrPng(createQrImage(content.bytes)) : createObjectUrl(content);
  link.click();
}

function createObjectUrl(content: SecretContent): string {
  // Never the sender's mimeType: an HTML or SVG blob would render with this origin.
  const blob = new Blob([serializeContent(content)], { type: 'application/octet-stream' });
  const objectUrl = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
  return objectUrl;
}
