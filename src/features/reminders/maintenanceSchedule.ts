import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';

import { toCalendarDate, toLocalDate, type CalendarDate } from '@/core/dates';
import type { Tool } from '@/db/schema';

const MAX_CALENDAR_DATE = '9999-12-31';

export type ScheduleFields = Pick<
  Tool,
  'intervalDays' | 'lastMaintained' | 'purchaseDate' | 'createdAt'
>;

/** Returns null for a tool without an interval. */
export function getNextMaintenanceDate(tool: ScheduleFields): CalendarDate | null {
  if (tool.intervalDays === null) return null;
  const startDate =
    tool.lastMaintained ?? tool.purchaseDate ?? toCalendarDate(new Date(tool.createdAt));
  const nextDate = addDays(toLocalDate(startDate), tool.intervalDays);
  return toCalendarDate(min([nextDate, toLocalDate(MAX_CALENDAR_DATE)]));
}

/** Returns the `tools` that have an interval, earliest `nextDate` first. Ties keep their order. */
export function listByNextDate<Item extends ScheduleFields>(
  tools: Item[],
): (Item & { nextDate: CalendarDate })[] {
  return tools
    .flatMap((tool) => {
      const nextDate = getNextMaintenanceDate(tool);
      return nextDate === null ? [] : [{ ...tool, nextDate }];
    })
    .sort((first, second) => Date.parse(first.nextDate) - Date.parse(second.nextDate));
}

export function countOverdueTools(tools: ScheduleFields[], today: CalendarDate): number {
  return tools.map(getNextMaintenanceDate).filter((date) => date !== null && date < today).length;
}
