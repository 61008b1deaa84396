import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { toLocalDate } from '@/core/dates';

const REMINDER_TIME_OF_DAY = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/** Returns 09:00 local on `nextMaintenanceDate`, or the first 09:00 after `now` if that has passed. */
export function getReminderTime(nextMaintenanceDate: string, now: Date): Date {
  const dueTime = set(toLocalDate(nextMaintenanceDate), REMINDER_TIME_OF_DAY);
  if (dueTime > now) return dueTime;
  const todayTime = set(now, REMINDER_TIME_OF_DAY);
  return todayTime > now ? todayTime : addDays(todayTime, 1);
}
