import type { CalendarDate } from '@/core/dates';
import type { WorkFields } from '@/core/records/work';

export type WorkProgress = Pick<WorkFields, 'status' | 'startDate' | 'finishDate'>;

/** Applies Start, Finish or Collect, whichever follows `status`. The dates may then be reversed. */
export function advanceWork(
  { status, startDate, finishDate }: WorkProgress,
  today: CalendarDate,
): WorkProgress {
  if (status === 'planned')
    return { status: 'in_progress', startDate: startDate ?? today, finishDate };
  if (status === 'in_progress')
    return { status: 'finished', startDate, finishDate: finishDate ?? today };
  return { status: 'collected', startDate, finishDate };
}
