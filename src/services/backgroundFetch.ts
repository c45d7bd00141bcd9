/** Must not reject. */
export type BackgroundTask = () => Promise<void>;

/** Periodic background execution, at times that the system chooses. */
export interface BackgroundFetch {
  /** Sets the task that Android runs after the app was terminated. Call from the entry point. */
  registerHeadlessTask: (task: BackgroundTask) => void;
  /** Schedules the runs, and sets the task for as long as this process lives. */
  start: (task: BackgroundTask) => Promise<void>;
  stop: () => Promise<void>;
}
