import { count, eq, sql } from 'drizzle-orm';

import type { PricedLine } from '@/core/money';

import type { Database } from './database';
import { hardware, photos, timbers, tools, works, type Work } from './schema';

// The statements that return a row per record are SQL templates, as in `listWorkSummaries`.

export interface DatedWork extends Pick<
  Work,
  'id' | 'title' | 'status' | 'startDate' | 'finishDate' | 'createdAt'
> {
  coverFileUri: string | null;
}

interface WorkGroup extends Pick<Work, 'status' | 'disposition'> {
  workCount: number;
  /** Hours have at most two decimals, so this integer sum is exact. */
  hourHundredths: number;
}

const PRICE_STATEMENTS = {
  timber: sql`SELECT ${timbers.quantity}, ${timbers.unitPrice} FROM ${timbers}`,
  tools: sql`SELECT 1 AS quantity, ${tools.purchasePrice} AS unitPrice FROM ${tools}`,
  hardware: sql`SELECT ${hardware.quantity}, ${hardware.unitPrice} FROM ${hardware}`,
  sales: sql`SELECT 1 AS quantity, ${works.salePrice} AS unitPrice FROM ${works}
    WHERE ${eq(works.disposition, 'sold')}`,
};

export function listPriceLines(
  database: Database,
  source: keyof typeof PRICE_STATEMENTS,
): PricedLine[] {
  return database.all<PricedLine>(PRICE_STATEMENTS[source]);
}

/** Lists every work, most recently created first. */
export function listDatedWorks(database: Database): DatedWork[] {
  return database.all<DatedWork>(sql`
    SELECT ${works.id}, ${works.title}, ${works.status}, ${works.startDate}, ${works.finishDate},
      ${works.createdAt}, ${photos.fileUri} AS coverFileUri
    FROM ${works}
    LEFT JOIN ${photos} ON ${photos.id} = ${works.coverPhotoId}
    ORDER BY ${works.createdAt} DESC
  `);
}

/** Returns one row for each combination of status and disposition that has works. */
export function listWorkGroups(database: Database): WorkGroup[] {
  return database
    .select({
      status: works.status,
      disposition: works.disposition,
      workCount: count(),
      hourHundredths: sql<number>`sum(round(${works.hours} * 100))`,
    })
    .from(works)
    .groupBy(works.status, works.disposition)
    .all();
}
