import { eq, sql } from 'drizzle-orm';

import type { Instant } from '@/core/dates';
import type { MaterialUseFields } from '@/core/records/materialUse';

import type { Database } from './database';
import { deleteRecord, getRecord, saveRecord } from './records';
import { hardware, materialUses, timbers, type MaterialUse } from './schema';
import type { StockItem } from './stockUsage';
import { recordWorkActivity } from './workActivity';

export interface MaterialUseWithItem extends MaterialUse {
  /** Null for a free-text use. */
  item: StockItem | null;
}

/** Lists a work's uses in the order they were added, in one statement. */
export function listMaterialUses(database: Database, workId: string): MaterialUseWithItem[] {
  return database
    .select()
    .from(materialUses)
    .leftJoin(timbers, eq(timbers.id, materialUses.timberId))
    .leftJoin(hardware, eq(hardware.id, materialUses.hardwareId))
    .where(eq(materialUses.workId, workId))
    .orderBy(materialUses.createdAt, sql`${materialUses}.rowid`)
    .all()
    .map((row) => ({ ...row.materialUses, item: row.timbers ?? row.hardware }));
}

export function getMaterialUse(database: Database, id: string): MaterialUse | undefined {
  return getRecord(database, materialUses, id);
}

export function saveMaterialUse(
  database: Database,
  id: string,
  fields: MaterialUseFields & { workId: string },
  now: Instant,
): void {
  if (saveRecord(database, materialUses, id, fields, now))
    recordWorkActivity(database, fields.workId, now);
}

export function deleteMaterialUse(database: Database, use: MaterialUse, now: Instant): void {
  deleteRecord(database, materialUses, use.id);
  recordWorkActivity(database, use.workId, now);
}
