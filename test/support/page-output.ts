// What a page hands to the user: downloads, clipboard text and QR codes.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export async function clickAndDownload(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function readClipboard(page: Page): Promise<string> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  return page.evaluate(() => navigator.clipboard.readText());
}

/** @throws if `pngBytes` shows no readable QR code. */
export function decodeQrCode(pngBytes: Buffer): Buffer {
  const { data, width, height } = PNG.sync.read(pngBytes);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (qrCode === null) throw new Error(`no QR code was found in a ${width} × ${height} image`);
  return Buffer.from(qrCode.binaryData);
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns the same incompressible bytes on every run. */
export function generateTestBytes(sizeBytes: number): Uint8Array<ArrayBuffer> {
  return new Uint8Array(createHash('shake128', { outputLength: sizeBytes }).digest());
}
