import type { Clock } from '../platform/device';

export const clock: Clock = {
  now: () => new Date(),
  // Unary minus would give -0 in UTC.
  getUtcOffsetMinutes: (date) => 0 - date.getTimezoneOffset(),
  sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
