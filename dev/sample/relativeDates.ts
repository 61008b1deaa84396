import { toCalendarDate, type CalendarDate, type Instant } from '@/core/dates';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

export function getPastDate(daysAgo: number): CalendarDate {
  return toCalendarDate(subDays(new Date(), daysAgo));
}

/** Returns an instant between 09:00 and 18:00 local time. The time of day varies with `daysAgo`. */
export function getPastInstant(daysAgo: number): Instant {
  const minutes = (daysAgo * 215) % 540;
  const time = { hours: 9, minutes, seconds: 0, milliseconds: 0 };
  return set(subDays(new Date(), daysAgo), time).toISOString();
}
