import { desc, sql } from 'drizzle-orm';

import type { Instant } from '@/core/dates';
import type { TimberFields } from '@/core/records/timber';

import type { Database } from './database';
import { deleteRecord, getRecord, saveRecord } from './records';
import { timbers, type Timber } from './schema';
import {
  addUsedAmounts,
  convertUsesToFreeText,
  listStockItemUses,
  type StockItemUse,
  type WithUsedAmount,
} from './stockUsage';

/** Lists every timber, newest first, in two statements. */
export function listTimbers(database: Database): WithUsedAmount<Timber>[] {
  const rows = database.all<Timber>(
    sql`SELECT * FROM ${timbers} ORDER BY ${desc(timbers.createdAt)}`,
  );
  return addUsedAmounts(database, 'timberId', rows);
}

/** Lists the texts that the timber editor suggests, newest first. */
export function listTimberTexts(
  database: Database,
): Pick<Timber, 'species' | 'source' | 'storage'>[] {
  const { species, source, storage } = timbers;
  return database
    .select({ species, source, storage })
    .from(timbers)
    .orderBy(desc(timbers.createdAt))
    .all();
}

export function listTimberUses(database: Database, id: string): StockItemUse[] {
  return listStockItemUses(database, 'timberId', id);
}

export function getTimber(database: Database, id: string): Timber | undefined {
  return getRecord(database, timbers, id);
}

export function saveTimber(
  database: Database,
  id: string,
  fields: TimberFields,
  now: Instant,
): void {
  saveRecord(database, timbers, id, fields, now);
}

export function deleteTimber(database: Database, { id, species }: Timber): void {
  convertUsesToFreeText(database, 'timberId', id, species);
  deleteRecord(database, timbers, id);
}
