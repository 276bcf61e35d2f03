import { addDays, format, set } from 'date-fns';

import type { CalendarDate } from '../../src/domain/types';

/** The local time `hours`:`minutes` on the day `dayOffset` days from today. */
export function getSampleTime(dayOffset: number, hours: number, minutes: number): Date {
  return set(addDays(new Date(), dayOffset), { hours, minutes, seconds: 0 });
}

export function getSampleDate(dayOffset: number): CalendarDate {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}
