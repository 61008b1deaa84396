import { desc, max, sql } from 'drizzle-orm';

import type { Instant } from '@/core/dates';
import type { HardwareFields } from '@/core/records/hardware';

import type { Database } from './database';
import { deleteRecord, getRecord, saveRecord } from './records';
import { hardware, type Hardware } from './schema';
import {
  addUsedAmounts,
  convertUsesToFreeText,
  listStockItemUses,
  type StockItemUse,
  type WithUsedAmount,
} from './stockUsage';

/** Lists every hardware item in two statements. */
export function listHardware(database: Database): WithUsedAmount<Hardware>[] {
  return addUsedAmounts(
    database,
    'hardwareId',
    database.all<Hardware>(sql`SELECT * FROM ${hardware}`),
  );
}

/** Lists the distinct units, most recently entered first. */
export function listHardwareUnits(database: Database): string[] {
  return database
    .select({ unit: hardware.unit })
    .from(hardware)
    .groupBy(hardware.unit)
    .orderBy(desc(max(hardware.createdAt)))
    .all()
    .map(({ unit }) => unit);
}

export function listHardwareUses(database: Database, id: string): StockItemUse[] {
  return listStockItemUses(database, 'hardwareId', id);
}

export function getHardware(database: Database, id: string): Hardware | undefined {
  return getRecord(database, hardware, id);
}

export function saveHardware(
  database: Database,
  id: string,
  fields: HardwareFields,
  now: Instant,
): void {
  saveRecord(database, hardware, id, fields, now);
}

export function deleteHardware(database: Database, { id, name }: Hardware): void {
  convertUsesToFreeText(database, 'hardwareId', id, name);
  deleteRecord(database, hardware, id);
}
