import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toLocalDate, type CalendarDate } from '@/core/dates';
import type { Formatter } from '@/core/formatter';
import {
  getNextMaintenanceDate,
  type ScheduleFields,
} from '@/features/reminders/maintenanceSchedule';

// A tool is due soon in the last quarter of its interval, and at most a week ahead.
const DUE_SOON_FRACTION = 0.75;
const DUE_SOON_DAYS = 7;

export interface DueStatus {
  dateText: string;
  /** "Tomorrow", "In 21 days" or "3 days overdue" */
  relativeText: string;
  urgency: 'overdue' | 'soon' | 'later';
  /** The part of the interval that has passed, from 0 to 1. */
  elapsedFraction: number;
}

function formatRemainingDays(remainingDays: number, { formatCount }: Formatter): string {
  if (remainingDays < 0) return `${formatCount(-remainingDays, 'day')} overdue`;
  if (remainingDays === 0) return 'Today';
  return remainingDays === 1 ? 'Tomorrow' : `In ${formatCount(remainingDays, 'day')}`;
}

function getUrgency(remainingDays: number, elapsedFraction: number): DueStatus['urgency'] {
  if (remainingDays < 0) return 'overdue';
  return remainingDays <= DUE_SOON_DAYS && elapsedFraction >= DUE_SOON_FRACTION ? 'soon' : 'later';
}

/** Returns null for a tool without an interval. */
export function getDueStatus(
  tool: ScheduleFields,
  today: CalendarDate,
  formatter: Formatter,
): DueStatus | null {
  const nextDate = getNextMaintenanceDate(tool);
  if (nextDate === null || tool.intervalDays === null) return null;
  const remainingDays = differenceInCalendarDays(toLocalDate(nextDate), toLocalDate(today));
  const elapsedFraction = Math.min(1, Math.max(0, 1 - remainingDays / tool.intervalDays));
  return {
    dateText: formatter.formatDate(nextDate),
    relativeText: formatRemainingDays(remainingDays, formatter),
    urgency: getUrgency(remainingDays, elapsedFraction),
    elapsedFraction,
  };
}
