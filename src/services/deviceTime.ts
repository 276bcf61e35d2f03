import type { Instant } from '../domain/types';
import type { ServiceContext } from './context';

/** An instant with the device's offset at that instant. */
export interface DeviceTime {
  at: Instant;
  utcOffsetMinutes: number;
}

export function getDeviceTime(
  { platform: { clock } }: ServiceContext,
  date = clock.now(),
): DeviceTime {
  return { at: date.toISOString(), utcOffsetMinutes: clock.getUtcOffsetMinutes(date) };
}
