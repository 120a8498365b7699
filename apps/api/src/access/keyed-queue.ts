export type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks with the same key one at a time, in order of arrival. */
export function createKeyedQueue(): KeyedQueue {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async (key, task) => {
    const result = lastTasks.get(key)?.then(task, task) ?? task();
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) lastTasks.delete(key);
    }
  };
}
