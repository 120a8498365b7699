import { decodeBase64Url, type SecretContent } from '@ebbkey/crypto';
import type { Page } from '@playwright/test';
import { getBody, submitResponse, type TestUser } from '../../support/secrets';
import { createLink, getLink, getRadio, openApp } from './web-app';

export async function startEnvelope(page: Page, owner: TestUser, kindName = 'Password') {
  await openApp(page, owner, '/envelopes/new');
  await getRadio(page, kindName).check();
}

/** Submits the envelope form, so that this browser holds the key, and opens the envelope's page. */
export async function finishEnvelope(page: Page, owner: TestUser) {
  const { link, id, key } = await createLink(page, 'Create envelope');
  await getLink(page, 'Done').click();
  return {
    id,
    link,
    sendResponse: async (content?: SecretContent) => {
      getBody(await submitResponse({ id, owner, publicKey: decodeBase64Url(key) }, content), 204);
    },
  };
}
