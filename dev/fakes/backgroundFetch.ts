import type {BackgroundFetch, BackgroundTask} from '../../src/services/backgroundFetch';

export interface FakeBackgroundFetch extends BackgroundFetch {
  isScheduled: () => boolean;
  runScheduledTask: () => Promise<void>;
  runHeadlessTask: () => Promise<void>;
}

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  let scheduledTask: BackgroundTask | undefined;
  let headlessTask: BackgroundTask | undefined;
  return {
    registerHeadlessTask: task => {
      headlessTask = task;
    },
    start: task => {
      scheduledTask = task;
      return Promise.resolve();
    },
    stop: () => {
      scheduledTask = undefined;
      return Promise.resolve();
    },
    isScheduled: () => scheduledTask !== undefined,
    runScheduledTask: async () => scheduledTask?.(),
    runHeadlessTask: async () => headlessTask?.(),
  };
}
