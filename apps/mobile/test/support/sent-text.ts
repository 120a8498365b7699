import { Socket } from 'node:net';

/** Runs `operation`, and returns everything that this process wrote to a socket meanwhile. */
export async function recordSentText<Result>(operation: () => Promise<Result>) {
  const writeSpy = jest.spyOn(Socket.prototype, 'write');
  try {
    const result = await operation();
    const sentText = writeSpy.mock.calls.map(([chunk]) => Buffer.from(chunk).toString()).join('');
    return { result, sentText };
  } finally {
    writeSpy.mockRestore();
  }
}
