import SystemFetch from 'react-native-background-fetch';
import type {BackgroundFetch, BackgroundTask} from '../backgroundFetch';

/** The shortest interval that either platform accepts. */
const FETCH_INTERVAL_MIN = 15;

async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  await task();
  SystemFetch.finish(taskId);
}

export function createNativeBackgroundFetch(): BackgroundFetch {
  return {
    registerHeadlessTask: task =>
      SystemFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? SystemFetch.finish(taskId) : runTask(task, taskId),
      ),
    start: async task => {
      await SystemFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MIN,
          requiredNetworkType: SystemFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        taskId => void runTask(task, taskId),
        taskId => SystemFetch.finish(taskId),
      );
    },
    stop: async () => {
      await SystemFetch.stop();
    },
  };
}
