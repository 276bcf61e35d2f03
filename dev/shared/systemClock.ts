import type { Clock } from '../../src/platform/device';

export const systemClock: Clock = {
  now: () => new Date(),
  // Subtraction, unlike negation, gives 0 and not -0 in UTC.
  getUtcOffsetMinutes: (date) => 0 - date.getTimezoneOffset(),
  sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
