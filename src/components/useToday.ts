import { toCalendarDate } from '../domain/format';
import type { CalendarDate } from '../domain/types';
import { usePlatform } from './PlatformContext';

export function useToday(): CalendarDate {
  const { clock } = usePlatform();
  const now = clock.now();
  return toCalendarDate(now.toISOString(), clock.getUtcOffsetMinutes(now));
}
