import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { fetchTransport } from './fetch-transport';
import { IDLE_TIMEOUT_MS } from './idle-timeout';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function mockResponse(status: number, body: BodyInit): void {
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));
}

/** Answers 200 and then sends one of `bytes` every `intervalMs`, until the request is aborted. */
function mockSlowResponse(bytes: number[], intervalMs: number): void {
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (_path, init) => {
    const body = new ReadableStream({
      async start(controller) {
        init?.signal?.addEventListener('abort', () => controller.error(init.signal?.reason));
        for (const byte of bytes) {
          await new Promise((resolve) => setTimeout(resolve, intervalMs));
          controller.enqueue(Uint8Array.of(byte));
        }
        controller.close();
      },
    });
    return new Response(body);
  });
}

async function downloadBytes(offsetBytes = 0): Promise<number[]> {
  const bytes: number[] = [];
  const onChunk = (chunk: Uint8Array) => bytes.push(...chunk);
  await Promise.all([
    fetchTransport.download({ path: '/body', downloadToken: 'token', offsetBytes, onChunk }),
    vi.runAllTimersAsync(),
  ]);
  return bytes;
}

describe('fetchTransport.download', () => {
  it('delivers the whole body of a 206 response', async () => {
    mockResponse(206, Uint8Array.of(3, 4));
    expect(await downloadBytes(2)).toEqual([3, 4]);
  });

  it('skips the bytes before offsetBytes when the response ignores Range', async () => {
    mockSlowResponse([1, 2, 3, 4], 1);
    expect(await downloadBytes(2)).toEqual([3, 4]);
  });

  it('completes a transfer that lasts longer than the timeout but never stalls', async () => {
    mockSlowResponse([1, 2, 3], IDLE_TIMEOUT_MS - 1);
    expect(await downloadBytes()).toEqual([1, 2, 3]);
  });

  it('rejects with a network error when no byte arrives within the timeout', async () => {
    mockSlowResponse([1], IDLE_TIMEOUT_MS + 1);
    await expect(downloadBytes()).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects with the code of a denial', async () => {
    mockResponse(403, '{"code":"access_denied","message":"Access denied"}');
    await expect(downloadBytes()).rejects.toMatchObject({ status: 403, code: 'access_denied' });
  });
});

describe('fetchTransport.postJson', () => {
  it.each([200, 502])('rejects an HTML body with status %i', async (status) => {
    mockResponse(status, '<h1>Proxy</h1>');
    await expect(fetchTransport.postJson('/check', {})).rejects.toMatchObject({
      status,
      code: 'unexpected_response',
    });
  });
});
