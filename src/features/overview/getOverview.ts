import type { CalendarDate } from '@/core/dates';
import { sumPrices } from '@/core/money';
import type { Disposition, WorkStatus } from '@/core/records/work';
import type { Database } from '@/db/database';
import { listDatedWorks, listPriceLines, listWorkGroups } from '@/db/overview';

import { countWorksPerMonth, type MonthlyCount } from './monthlyCounts';
import { createTimelineEntries, insertYearHeadings, type TimelineItem } from './timeline';

export type PriceSum = ReturnType<typeof sumPrices>;

interface WorkTotals {
  totalHours: number;
  statusCounts: Record<WorkStatus, number>;
  dispositionCounts: Record<Disposition, number>;
}

export interface Overview extends WorkTotals {
  workCount: number;
  currentYearWorkCount: number;
  spending: Record<'timber' | 'tools' | 'hardware', PriceSum>;
  sales: PriceSum;
  monthlyCounts: MonthlyCount[];
  timeline: TimelineItem[];
}

function getWorkTotals(database: Database): WorkTotals {
  const statusCounts = { planned: 0, in_progress: 0, finished: 0, collected: 0 };
  const dispositionCounts = { none: 0, kept: 0, gifted: 0, sold: 0 };
  let hourHundredths = 0;
  for (const group of listWorkGroups(database)) {
    statusCounts[group.status] += group.workCount;
    dispositionCounts[group.disposition] += group.workCount;
    hourHundredths += group.hourHundredths;
  }
  return { statusCounts, dispositionCounts, totalHours: hourHundredths / 100 };
}

/** Returns everything that Overview shows, in six statements. It has no React Native dependency. */
export function getOverview(database: Database, today: CalendarDate): Overview {
  const entries = createTimelineEntries(listDatedWorks(database));
  const currentYear = today.slice(0, 4);
  return {
    ...getWorkTotals(database),
    workCount: entries.length,
    currentYearWorkCount: entries.filter(({ date }) => date.startsWith(currentYear)).length,
    spending: {
      timber: sumPrices(listPriceLines(database, 'timber')),
      tools: sumPrices(listPriceLines(database, 'tools')),
      hardware: sumPrices(listPriceLines(database, 'hardware')),
    },
    sales: sumPrices(listPriceLines(database, 'sales')),
    monthlyCounts: countWorksPerMonth(entries, today),
    timeline: insertYearHeadings(entries),
  };
}
