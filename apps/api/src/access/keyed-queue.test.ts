import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createKeyedQueue } from './keyed-queue';

it('runs tasks with the same key one at a time, in order', async () => {
  const enqueue = createKeyedQueue();
  const steps: string[] = [];
  async function runTask(name: string) {
    steps.push(`start ${name}`);
    await yieldToEventLoop();
    steps.push(`end ${name}`);
  }

  await Promise.all(['a', 'b'].map((name) => enqueue('key', () => runTask(name))));

  expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
});

it('does not make a task wait for another key', async () => {
  const enqueue = createKeyedQueue();

  void enqueue('blocked', () => new Promise(() => undefined));

  expect(await enqueue('other', async () => 'result')).toBe('result');
});

it('runs the next task after one fails', async () => {
  const enqueue = createKeyedQueue();

  const results = await Promise.allSettled([
    enqueue('key', () => Promise.reject(new Error('task failed'))),
    enqueue('key', async () => 'result'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
