// Actions of the envelope page, shared by this directory's tests.
import { writeFile } from 'node:fs/promises';
import type { FileContent } from '@ebbkey/crypto';
import { test, type Page } from '@playwright/test';
import { createEnvelope, type EnvelopeOptions, type TestUser } from '../../support/secrets';
import { getButton } from './secret-page';

/** Resolves once the form shows. */
export async function openNewEnvelope(page: Page, owner: TestUser, options?: EnvelopeOptions) {
  const envelope = await createEnvelope(owner, options);
  await page.goto(envelope.link);
  await getButton(page, 'Encrypt and send').waitFor();
  return envelope;
}

export async function submitForm(page: Page): Promise<void> {
  await getButton(page, 'Encrypt and send').click();
}

/** Passes a path, because Playwright transfers a large buffer to the page slowly. */
export async function chooseFile(page: Page, { fileName, bytes }: FileContent): Promise<void> {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, bytes);
  await page.getByLabel('File').setInputFiles(filePath);
}
