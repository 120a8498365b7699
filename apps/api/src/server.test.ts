import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { useTestApi } from '../test/test-api';

const EXTENSION_ORIGIN = 'chrome-extension://abcdefghijklmnopabcdefghijklmnop';

const api = useTestApi({ corsOrigins: [] });

it('answers /health without a session', async () => {
  expect(await api.request('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

it.each([
  ['/secrets', 401, 'unauthorized'],
  ['/unknown', 404, 'not_found'],
  ['/secrets/%zz', 400, 'malformed_request'],
])('answers %s with an uncached %i %s', async (path, status, code) => {
  const response = await api.request('GET', path);

  expect(response).toMatchObject({ status, headers: { 'cache-control': 'no-store' } });
  expect(response.body).toEqual({ code, message: expect.any(String) });
});

it('accepts a Content-Type on a request without a body', async () => {
  const owner = await api.signIn();
  const headers = { 'content-type': 'application/json' };

  expect((await owner.request('POST', '/secrets/lock-all', undefined, { headers })).status).toBe(
    200,
  );
});

it('closes the connection of a WebSocket upgrade with an undecodable URL', async () => {
  const socket = connect(api.dependencies.config.port, '127.0.0.1');

  socket.write(
    'GET /%zz HTTP/1.1\r\nHost: localhost\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n',
  );

  expect(await text(socket)).toMatch(/^HTTP\/1.1 400/);
});

describe('CORS', () => {
  it('lets an extension send any owner request', async () => {
    const headers = {
      origin: EXTENSION_ORIGIN,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,content-type',
    };

    const response = await api.request('OPTIONS', '/secrets/id', undefined, { headers });

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': EXTENSION_ORIGIN,
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-allow-headers': 'authorization,content-type',
    });
  });

  it.each([
    [EXTENSION_ORIGIN, EXTENSION_ORIGIN],
    ['https://website.example', undefined],
    ['http://localhost:8082', undefined],
    ['null', undefined],
  ])('on an error response to %s allows %s', async (origin, expectedOrigin) => {
    const { headers } = await api.request('GET', '/secrets', undefined, { headers: { origin } });

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
    expect(headers).not.toHaveProperty('access-control-allow-credentials');
  });
});
