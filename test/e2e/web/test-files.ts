import { truncate, writeFile } from 'node:fs/promises';
import { test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { encode } from 'uqr';

const PIXELS_PER_MODULE = 4;
const BYTES_PER_PIXEL = 4;
const OPAQUE_BLACK = 0x000000ff;

/** Returns a PNG of black modules on a transparent background, as many generators export it. */
export function createQrPng(text: string): Buffer {
  const { size, data } = encode(text, { border: 4 });
  const width = size * PIXELS_PER_MODULE;
  const png = new PNG({ width, height: width });
  for (let y = 0; y < width; y++) {
    for (let x = 0; x < width; x++) {
      const isDark = data[Math.floor(y / PIXELS_PER_MODULE)]?.[Math.floor(x / PIXELS_PER_MODULE)];
      if (isDark) png.data.writeUInt32BE(OPAQUE_BLACK, (y * width + x) * BYTES_PER_PIXEL);
    }
  }
  return PNG.sync.write(png);
}

export function createBlankPng(): Buffer {
  return PNG.sync.write(new PNG({ width: 64, height: 64 }));
}

/** Chooses a zero-filled file by its path, because Playwright transfers a large buffer slowly. */
export async function chooseLargeFile(page: Page, sizeBytes: number): Promise<void> {
  const filePath = test.info().outputPath('backup.zip');
  await writeFile(filePath, '');
  await truncate(filePath, sizeBytes);
  await page.locator('input[type=file]').setInputFiles(filePath);
}

/** Dispatches the event that dropping or pasting `files`, keyed by name, fires on the page. */
export async function transferFiles(
  page: Page,
  eventType: 'drop' | 'paste',
  files: Record<string, Buffer>,
): Promise<void> {
  const entries = Object.entries(files).map(([name, bytes]) => ({ name, bytes: [...bytes] }));
  await page.evaluate(
    ({ eventType, entries }) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of entries) {
        transfer.items.add(new File([new Uint8Array(bytes)], name));
      }
      const init = { bubbles: true, dataTransfer: transfer, clipboardData: transfer };
      const EventClass = eventType === 'drop' ? DragEvent : ClipboardEvent;
      document.body.dispatchEvent(new EventClass(eventType, init));
    },
    { eventType, entries },
  );
}
