import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../push/push-service';

const FETCH_OPTIONS = {
  // In minutes; neither platform allows less.
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Call at start-up: Android runs `task` headless, with no component mounted. */
export function createBackgroundScheduler(task: () => Promise<void>): BackgroundScheduler {
  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  function runTask(taskId: string): Promise<void> {
    return task().finally(() => finishTask(taskId));
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) finishTask(taskId);
    else await runTask(taskId);
  });

  return {
    async start() {
      await BackgroundFetch.configure(FETCH_OPTIONS, (taskId) => void runTask(taskId), finishTask);
    },
    async stop() {
      await BackgroundFetch.stop();
    },
  };
}
