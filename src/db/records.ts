import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Instant } from '@/core/dates';

import type { Database } from './database';

type RecordTable = SQLiteTable & { id: SQLiteColumn };
type RecordFields<Table extends RecordTable> = Omit<
  Table['$inferInsert'],
  'id' | 'createdAt' | 'updatedAt'
>;

export function getRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): Table['$inferSelect'] | undefined {
  return database.select().from<RecordTable>(table).where(eq(table.id, id)).get();
}

/** Writes `fields` and `updatedAt` if any value differs from the stored one. Returns whether it did. */
export function updateRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
  fields: Partial<RecordFields<Table>>,
  now: Instant,
): boolean {
  const stored: Record<string, unknown> | undefined = getRecord(database, table, id);
  if (!stored || Object.entries(fields).every(([name, value]) => stored[name] === value))
    return false;
  database
    .update<RecordTable>(table)
    .set({ ...fields, updatedAt: now })
    .where(eq(table.id, id))
    .run();
  return true;
}

/** Inserts the record `id`, or updates it as `updateRecord` does. Returns whether anything changed. */
export function saveRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
  fields: RecordFields<Table>,
  now: Instant,
): boolean {
  if (getRecord(database, table, id)) return updateRecord(database, table, id, fields, now);
  database
    .insert<RecordTable>(table)
    .values({ ...fields, id, createdAt: now, updatedAt: now })
    .run();
  return true;
}

export function deleteRecord(database: Database, table: RecordTable, id: string): void {
  database.delete(table).where(eq(table.id, id)).run();
}
