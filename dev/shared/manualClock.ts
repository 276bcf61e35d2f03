import type { Clock } from '../../src/platform/device';

/** A clock that moves only when it is advanced or asked to sleep. */
export interface ManualClock extends Clock {
  /** The argument of each `sleep` call, in order. */
  readonly sleepDurationsMs: number[];
  advance(durationMs: number): void;
  setTime(time: Date | string): void;
  setUtcOffsetMinutes(offsetMinutes: number): void;
}

export function createManualClock(
  startTime: Date | string,
  startOffsetMinutes: number,
): ManualClock {
  let timeMs = new Date(startTime).getTime();
  let utcOffsetMinutes = startOffsetMinutes;
  const sleepDurationsMs: number[] = [];
  return {
    sleepDurationsMs,
    now: () => new Date(timeMs),
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    async sleep(durationMs) {
      sleepDurationsMs.push(durationMs);
      const wakeTimeMs = timeMs + durationMs;
      // Yields one macrotask, so that a fake that answers at once wins a race against a timeout.
      await new Promise((resolve) => setTimeout(resolve, 0));
      timeMs = Math.max(timeMs, wakeTimeMs);
    },
    advance(durationMs) {
      timeMs += durationMs;
    },
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
  };
}
