import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createHttpClient } from '../../test/api-client';
import {
  ASSET_SCRIPT,
  ENVELOPE_HTML,
  INLINE_SCRIPT,
  INLINE_STYLE,
  SECRET_HTML,
  usePageFixtures,
  WEB_APP_HTML,
} from '../../test/page-fixtures';
import { createSecret } from '../../test/secrets';
import { dumpDatabase } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { generateId, generateToken } from '../tokens';

const rootDirectory = usePageFixtures();
const api = useTestApi({
  pageDirectories: {
    recipient: join(rootDirectory, 'apps/recipient/dist'),
    web: join(rootDirectory, 'apps/web/dist'),
  },
});
const [id, key] = [generateId(), generateToken()];

function getPage(path: string, acceptEncoding = 'identity') {
  return api.request('GET', path, undefined, { headers: { 'accept-encoding': acceptEncoding } });
}

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

describe('the recipient pages', () => {
  it.each(['ID', 'ID/', 'ID?fbclid=x', 'ID%23KEY', 'truncated'])('serves /s/%s', async (suffix) => {
    const response = await getPage(`/s/${suffix.replace('KEY', key).replace('ID', id)}`);

    expect(response).toMatchObject({ status: 200, body: SECRET_HTML });
  });

  it('serves the envelope page under /e/', async () => {
    expect((await getPage(`/e/${id}`)).body).toBe(ENVELOPE_HTML);
  });

  it.each(['GET', 'HEAD'] as const)('changes nothing on %s', async (method) => {
    const secret = await createSecret(await api.signIn(), { emailCheck: 'ana@example.test' });
    const dumpBefore = await dumpDatabase(api);

    const response = await api.request(method, `/s/${secret.id}`);

    expect(response.status).toBe(200);
    expect(await dumpDatabase(api)).toBe(dumpBefore);
  });

  it('does not log a key that arrives in the path', async () => {
    await getPage(`/s/${id}%23${key}`);

    expect(api.getLogText()).toContain('"route":"/s/*"');
    expect(api.getLogText()).not.toContain(key);
  });

  it('allows only the page’s own script and style', async () => {
    const { headers } = await getPage(`/s/${id}`);

    expect(String(headers['content-security-policy']).split('; ')).toEqual([
      "default-src 'none'",
      "connect-src 'self'",
      'img-src data:',
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
      `script-src ${createHashSource(INLINE_SCRIPT)}`,
      `style-src ${createHashSource(INLINE_STYLE)}`,
    ]);
  });

  it('forbids caching, referrers, indexing and framing', async () => {
    expect((await getPage(`/s/${id}`)).headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'x-frame-options': 'DENY',
    });
  });

  it.each([
    ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
    ['gzip, br;q=0', 'gzip', gunzipSync],
  ])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, encoding, decompress) => {
    const { headers, bytes } = await getPage(`/s/${id}`, acceptEncoding);

    expect(headers['content-encoding']).toBe(encoding);
    expect(decompress(bytes).toString()).toBe(SECRET_HTML);
  });
});

describe('the web app', () => {
  it('is where / redirects', async () => {
    expect(await getPage('/')).toMatchObject({ status: 302, headers: { location: '/app' } });
  });

  it.each(['/app', '/app/', '/app/index.html', '/app/secrets/new'])(
    'is served at %s with its own policy',
    async (path) => {
      const { body, headers } = await getPage(path);

      expect(body).toBe(WEB_APP_HTML);
      expect(headers['content-security-policy']).toContain("script-src 'self';");
    },
  );

  it.each([
    ['/app/assets/index-1a2b.js', 'public, max-age=31536000, immutable'],
    ['/app/favicon.svg', 'no-store'],
  ])('serves %s with Cache-Control "%s"', async (path, cacheControl) => {
    expect(await getPage(path)).toMatchObject({
      status: 200,
      headers: { 'cache-control': cacheControl },
    });
  });

  it('serves an asset’s precompressed copy', async () => {
    const { bytes } = await getPage('/app/assets/index-1a2b.js', 'br');

    expect(brotliDecompressSync(bytes).toString()).toBe(ASSET_SCRIPT);
  });

  it.each(['/app/assets/missing.js', '/app/assets/../../../recipient/dist/secret.html'])(
    'returns 404 for %s',
    async (path) => {
      expect((await createHttpClient(api.origin).request('GET', path)).status).toBe(404);
    },
  );
});
