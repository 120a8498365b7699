import { encodeBase64Url } from '@ebbkey/crypto';
import { createSecret, DEFAULT_CONTENT, getSecret, listResults } from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { expect, test } from './fixtures';
import {
  expectHeading,
  getButton,
  getValues,
  listEmailCodes,
  openOverPlainHttp,
  revealLink,
} from './secret-page';

/** Fills `{id}` and `{key}` in a link template. */
function formatPath(template: string, secret: { id: string; linkKey: Uint8Array }): string {
  return template.replace('{id}', secret.id).replace('{key}', encodeBase64Url(secret.linkKey));
}

test('GET, HEAD and a page load use no open and send no email', async ({ page, api, owner }) => {
  const secret = await createSecret(owner, { emailCheck: owner.email });

  await api.request('GET', `/s/${secret.id}`);
  await api.request('HEAD', `/s/${secret.id}`);
  await page.goto(secret.link);
  await expect(page.getByText('Once', { exact: true })).toBeVisible();

  expect(await getSecret(secret)).toMatchObject({ state: 'active', openCount: 0 });
  expect(await listEmailCodes(api, owner.email)).toEqual([]);
});

for (const [description, removedLength] of [
  ['without its key', 44],
  ['that is one character short', 1],
  ['that ends inside its id', 50],
] as const) {
  test(`a link ${description} is incomplete and makes no access request`, async ({
    page,
    owner,
  }) => {
    const { link } = await createSecret(owner);
    const requests = recordRequests(page.context());

    await page.goto(link.slice(0, -removedLength));

    await expectHeading(page, 'This link is incomplete');
    await expect(page.getByText('Reopen the link from the original message')).toBeVisible();
    expect(requests.map(({ method }) => method)).toEqual(['GET']);
  });
}

test('a different key changes nothing, and the right link then opens in the same tab', async ({
  page,
  owner,
}) => {
  const secret = await createSecret(owner);

  await page.goto(`/s/${secret.id}#${'A'.repeat(43)}`);
  await expectHeading(page, 'Expired or already opened');
  expect(await listResults(secret)).toEqual([]);

  await revealLink(page, secret.link);
  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
});

for (const template of ['/s/{id}#{key}.', '/s/{id}?fbclid=x#{key}', '/s/{id}/#{key}']) {
  test(`${template} opens`, async ({ page, owner }) => {
    await revealLink(page, formatPath(template, await createSecret(owner)));

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  });
}

test('a link with a percent-encoded # is reported as altered, and its key is not logged', async ({
  page,
  api,
  owner,
}) => {
  const secret = await createSecret(owner);
  const logOffset = api.getLogText().length;

  await page.goto(formatPath('/s/{id}%23{key}', secret));

  await expectHeading(page, 'This link was altered');
  await expect.poll(() => api.getLogText().slice(logOffset)).toContain('/s/*');
  expect(api.getLogText()).not.toContain(encodeBase64Url(secret.linkKey));
});

test('plain HTTP is refused before any access request', async ({ page, api, owner }) => {
  const secret = await createSecret(owner);
  const requests = recordRequests(page.context());

  await openOverPlainHttp(page, api, formatPath('/s/{id}#{key}', secret));

  await expectHeading(page, 'HTTPS is required');
  await expect(getButton(page, 'Reveal secret')).toBeHidden();
  expect(requests.map(({ method }) => method)).toEqual(['GET']);
});
