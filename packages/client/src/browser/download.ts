import type { ContentFile } from '../open';

/** Safari reads an object URL only after the user has confirmed its download prompt. */
const OBJECT_URL_LIFETIME_MS = 300_000;

export function downloadFile({ fileName, bytes }: ContentFile): void {
  // Never the sender's mimeType: an HTML or SVG blob would render with this page's origin.
  const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  startDownload(fileName, objectUrl);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}

export function startDownload(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}
