const cleanups: (() => Promise<unknown> | void)[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: () => Promise<unknown> | void): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
});
