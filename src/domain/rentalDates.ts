import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatCalendarDate, toCalendarDate } from './format';
import type { CalendarDate, RentalSummary, StageSummary } from './types';

const NEARBY_DAY_LABELS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function getStartDate({ startedAt, utcOffsetMinutes }: StageSummary): CalendarDate | null {
  return startedAt && toCalendarDate(startedAt, utcOffsetMinutes ?? 0);
}

/** For example "4 Jan – due back tomorrow", or "12 Oct – 19 Oct 2026" once the car is returned. */
export function describeRentalDates(
  { rental, stages }: Pick<RentalSummary, 'rental' | 'stages'>,
  today: CalendarDate,
  locale?: string,
): string {
  const formatDay = (date: CalendarDate, referenceDate: CalendarDate) => {
    const isSameYear = date.slice(0, 4) === referenceDate.slice(0, 4);
    return formatCalendarDate(date, isSameYear ? 'dayMonth' : 'date', locale);
  };
  const pickupDate = getStartDate(stages.pickup);
  const returnDate = getStartDate(stages.return);

  if (pickupDate && returnDate && stages.return.status === 'finished') {
    const returnText = formatCalendarDate(returnDate, 'date', locale);
    return pickupDate === returnDate
      ? returnText
      : `${formatDay(pickupDate, returnDate)} – ${returnText}`;
  }
  if (!rental.plannedReturn) {
    return pickupDate ? `Picked up ${formatDay(pickupDate, today)}` : 'Not picked up yet';
  }
  const dayCount = differenceInCalendarDays(parseISO(rental.plannedReturn), parseISO(today));
  const dueText = NEARBY_DAY_LABELS[dayCount] ?? formatDay(rental.plannedReturn, today);
  return pickupDate
    ? `${formatDay(pickupDate, today)} – due back ${dueText}`
    : `Due back ${dueText}`;
}
