import { clickAndDownload } from '../../support/page-output';
import { recordRequests } from '../../support/traffic';
import { expect, test } from './fixtures';
import { createFileContent, expectHeading, getButton, revealNewSecret } from './secret-page';

// The fixtures fail any test in which the browser reports a CSP violation.

for (const [path, maxSizeBytes] of [
  ['/s/id', 25_000],
  ['/e/id', 50_000],
] as const) {
  test(`${path} forbids framing, referrers and indexing`, async ({ api }) => {
    const { headers } = await api.request('GET', path);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
  });

  test(`${path} allows one script and one style, by hash`, async ({ api }) => {
    const { headers } = await api.request('GET', path);

    expect(String(headers['content-security-policy']).split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "connect-src 'self'",
        expect.stringMatching(/^script-src 'sha256-[^']+'$/),
        expect.stringMatching(/^style-src 'sha256-[^']+'$/),
      ]),
    );
  });

  for (const encoding of ['br', 'gzip']) {
    test(`${path} is at most ${maxSizeBytes} bytes with ${encoding}`, async ({ api }) => {
      const headers = { 'accept-encoding': encoding };

      const response = await api.request('GET', path, undefined, { headers });

      expect(response.headers['content-encoding']).toBe(encoding);
      expect(response.bytes.length).toBeLessThanOrEqual(maxSizeBytes);
    });
  }
}

test('opening a secret requests only the page, check and open', async ({ page, api, owner }) => {
  const requests = recordRequests(page.context());

  const { id } = await revealNewSecret(page, owner);
  await expectHeading(page, 'This secret is gone');

  const expectedPaths = [`/s/${id}`, `/access/${id}/check`, `/access/${id}/open`];
  expect(requests.map(({ url }) => url)).toEqual(expectedPaths.map((path) => api.origin + path));
});

test('opening a file leaves nothing in the HTTP cache, cookies or storage', async ({
  page,
  owner,
}) => {
  const cacheHeaders = new Set<string | undefined>();
  page.on('response', (response) => cacheHeaders.add(response.headers()['cache-control']));

  await revealNewSecret(page, owner, { content: createFileContent(1_000) });
  await clickAndDownload(getButton(page, 'Download'));

  expect([...cacheHeaders]).toEqual(['no-store']);
  expect(await page.context().storageState()).toEqual({ cookies: [], origins: [] });
});
