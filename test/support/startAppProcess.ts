import type { AppPlatform } from '../../src/platform/AppPlatform';

/** Records every timeout from now on. The returned function clears them and stops recording. */
function trackTimeouts(): () => void {
  const originalSetTimeout = globalThis.setTimeout;
  const timeouts: NodeJS.Timeout[] = [];
  const trackingSetTimeout = (...args: Parameters<typeof setTimeout>) => {
    const timeout = originalSetTimeout(...args);
    timeouts.push(timeout);
    return timeout;
  };
  globalThis.setTimeout = Object.assign(trackingSetTimeout, originalSetTimeout);
  return () => {
    globalThis.setTimeout = originalSetTimeout;
    timeouts.forEach((timeout) => clearTimeout(timeout));
  };
}

/**
 * The app never closes its services: a phone ends its process instead. `terminate` does likewise.
 * After it, no call to the returned platform's storage settles and none of the app's timeouts fires.
 */
export function startAppProcess(platform: AppPlatform) {
  const runningCalls = new Set<Promise<unknown>>();
  const clearTimeouts = trackTimeouts();
  let isTerminated = false;

  function guardCall(method: (...args: unknown[]) => Promise<unknown>) {
    return async (...args: unknown[]) => {
      const call = isTerminated ? undefined : method(...args);
      if (call) {
        runningCalls.add(call);
        await Promise.allSettled([call]);
        runningCalls.delete(call);
      }
      return isTerminated ? new Promise(() => {}) : call;
    };
  }

  /** Looks a method up on each call, so that a test can spy on `target` while the app runs. */
  function guardMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_target, name) {
        const member = target[name];
        return typeof member === 'function' ? guardCall(member) : member;
      },
    });
  }

  return {
    platform: {
      ...platform,
      openDatabase: async () => guardMethods(await platform.openDatabase()),
      files: guardMethods(platform.files),
      archiver: guardMethods(platform.archiver),
      imageResizer: guardMethods(platform.imageResizer),
      fontLoader: guardMethods(platform.fontLoader),
    },
    async terminate() {
      isTerminated = true;
      await Promise.allSettled(runningCalls);
      clearTimeouts();
    },
  };
}
