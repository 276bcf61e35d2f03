export interface BackgroundTasks {
  /** Starts `task` without waiting. A rejection is dropped, so its work must be repeatable. */
  start(task: () => Promise<unknown>): void;
  /** Resolves when every task has settled, including tasks that were started meanwhile. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    start: (task) => {
      const runningTask: Promise<unknown> = task()
        .catch(() => undefined)
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    waitUntilIdle: async () => {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
  };
}
