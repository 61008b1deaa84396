import { toCalendarDate, type CalendarDate } from '@/core/dates';
import type { Tool } from '@/db/schema';
import type { Reminder } from '@/services/scheduler';

import { getReminderTime } from './reminderTime';

export function createReminder(
  { id, name, nextDate }: Pick<Tool, 'id' | 'name'> & { nextDate: CalendarDate },
  now: Date,
): Reminder {
  const time = getReminderTime(nextDate, now);
  const dueText = nextDate < toCalendarDate(time) ? 'overdue' : 'due today';
  return { toolId: id, title: name, body: `Maintenance is ${dueText}.`, time };
}
