import { eq, inArray, sql } from 'drizzle-orm';

import type { Instant } from '@/core/dates';

import { ARCHIVE_TABLES, type TableName } from './archive';
import type { Database } from './database';
import { categories, photos, steps, works, type Step, type Work } from './schema';

/** The fields of a work that also change without a change of its `updatedAt`. */
export type WorkState = Pick<Work, 'id' | 'lastActivityAt' | 'coverPhotoId'>;

const PARENT_ID_COLUMNS = { steps: steps.workId, photos: photos.ownerId };

export type OrderedTableName = keyof typeof PARENT_ID_COLUMNS;
export type OrderedRow = Pick<Step, 'id' | 'order' | 'createdAt'>;
export type OrderChange = Pick<Step, 'id' | 'order'>;

/** Maps the id of each row of `tableName` to its `updatedAt`. */
export function readUpdateTimes(database: Database, tableName: TableName): Map<string, Instant> {
  const table = ARCHIVE_TABLES[tableName];
  return new Map(
    database.values<[string, Instant]>(sql`SELECT ${table.id}, ${table.updatedAt} FROM ${table}`),
  );
}

/** Maps the id of each category to its name. */
export function readCategoryNames(database: Database): Map<string, string> {
  return new Map(
    database.values<[string, string]>(
      sql`SELECT ${categories.id}, ${categories.name} FROM ${categories}`,
    ),
  );
}

export function readWorkStates(database: Database): Map<string, WorkState> {
  const states = database.all<WorkState>(
    sql`SELECT ${works.id}, ${works.lastActivityAt}, ${works.coverPhotoId} FROM ${works}`,
  );
  return new Map(states.map((state) => [state.id, state]));
}

export function setActivityTimes(database: Database, workStates: WorkState[]): void {
  const statement = database
    .update(works)
    .set({ lastActivityAt: sql`${sql.placeholder('lastActivityAt')}` })
    .where(eq(works.id, sql.placeholder('id')))
    .prepare();
  for (const workState of workStates) statement.run(workState);
}

/**
 * Gives categories temporary names, so that they can swap names under the UNIQUE index, which
 * SQLite checks row by row. Real names are trimmed, so none starts with a space.
 */
export function releaseCategoryNames(database: Database, categoryIds: string[]): void {
  database
    .update(categories)
    .set({ name: sql`' ' || ${categories.id}` })
    .where(inArray(categories.id, categoryIds))
    .run();
}

export function readOrderedRows(
  database: Database,
  tableName: OrderedTableName,
  parentIds: string[],
): (OrderedRow & { parentId: string })[] {
  const table = ARCHIVE_TABLES[tableName];
  const parentId = PARENT_ID_COLUMNS[tableName];
  return database.all(sql`
    SELECT ${table.id}, ${table.order}, ${table.createdAt}, ${parentId} AS parentId FROM ${table}
    WHERE ${parentId} IN (SELECT value FROM json_each(${JSON.stringify(parentIds)}))
  `);
}

/** Renumbering is not the user's edit, so `updatedAt` stays. */
export function setOrders(
  database: Database,
  tableName: OrderedTableName,
  orderChanges: OrderChange[],
): void {
  const table = ARCHIVE_TABLES[tableName];
  const statement = database
    .update(table)
    .set({ order: sql`${sql.placeholder('order')}` })
    .where(eq(table.id, sql.placeholder('id')))
    .prepare();
  for (const orderChange of orderChanges) statement.run(orderChange);
}
