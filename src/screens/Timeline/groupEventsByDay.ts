import { toCalendarDate } from '../../domain/format';
import type { CalendarDate, TimelineEvent } from '../../domain/types';

export interface EventDay {
  date: CalendarDate;
  events: TimelineEvent[];
}

/** Groups consecutive events by their local date, and keeps their order. */
export function groupEventsByDay(events: TimelineEvent[]): EventDay[] {
  const days: EventDay[] = [];
  for (const event of events) {
    const date = toCalendarDate(event.at, event.utcOffsetMinutes);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.events.push(event);
    } else {
      days.push({ date, events: [event] });
    }
  }
  return days;
}
