import { expect, it } from 'vitest';
import { reservePort } from '../test/free-port';
import { useTestApi } from '../test/test-api';
import { metricsPlugin } from './metrics';
import { generateId } from './tokens';

const { port: metricsPort, releasePort } = await reservePort();
const api = useTestApi({
  env: { METRICS_PORT: String(metricsPort) },
  // Plugins load in order, so the port is released just before the metrics server listens.
  plugins: [releasePort, metricsPlugin],
});

async function fetchMetrics(): Promise<string> {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

it('counts requests by method, route pattern and status', async () => {
  await api.request('DELETE', `/labels/${generateId()}`);
  expect(await fetchMetrics()).toContain(
    'http_request_duration_seconds_count{method="DELETE",route="/labels/:id",status_code="401"} 1',
  );
});

it('holds no id or client address', async () => {
  const id = generateId();
  const remoteAddress = '203.0.113.9';
  await api.request('GET', `/secrets/${id}`, undefined, { remoteAddress });
  await api.request('GET', `/unknown/${id}`, undefined, { remoteAddress });
  expect(await fetchMetrics()).not.toMatch(new RegExp(`${id}|${remoteAddress}`));
});

it('is not served on the public port', async () => {
  expect((await api.request('GET', '/metrics')).status).toBe(404);
});
