import { toCalendarDate, type CalendarDate } from '@/core/dates';
import { isFinishedStatus } from '@/core/records/work';
import type { DatedWork } from '@/db/overview';

export interface TimelineEntry {
  type: 'work';
  id: string;
  work: DatedWork;
  isFinished: boolean;
  date: CalendarDate;
  /** What happened on `date`. */
  event: 'finished' | 'started' | 'planned' | 'added';
}

export interface TimelineYear {
  type: 'year';
  /** The four-digit year. */
  id: string;
  workCount: number;
}

export type TimelineItem = TimelineEntry | TimelineYear;

function getTimelineEvent(
  work: DatedWork,
  isFinished: boolean,
): Pick<TimelineEntry, 'date' | 'event'> {
  if (isFinished && work.finishDate) return { event: 'finished', date: work.finishDate };
  if (work.startDate) {
    return { event: work.status === 'planned' ? 'planned' : 'started', date: work.startDate };
  }
  return { event: 'added', date: toCalendarDate(new Date(work.createdAt)) };
}

function toTimelineEntry(work: DatedWork): TimelineEntry {
  const isFinished = isFinishedStatus(work.status);
  const { date, event } = getTimelineEvent(work, isFinished);
  return { type: 'work', id: work.id, work, isFinished, date, event };
}

function compareLatestFirst(first: TimelineEntry, second: TimelineEntry): number {
  if (first.date === second.date) return 0;
  return first.date > second.date ? -1 : 1;
}

/** Returns the latest entry first. Works with the same date keep their order in `works`. */
export function createTimelineEntries(works: DatedWork[]): TimelineEntry[] {
  return works.map(toTimelineEntry).sort(compareLatestFirst);
}

/** Inserts a heading before each year's entries. `entries` must be sorted by date. */
export function insertYearHeadings(entries: TimelineEntry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let year: TimelineYear | undefined;
  for (const entry of entries) {
    if (!year || !entry.date.startsWith(year.id)) {
      year = { type: 'year', id: entry.date.slice(0, 4), workCount: 0 };
      items.push(year);
    }
    year.workCount += 1;
    items.push(entry);
  }
  return items;
}
