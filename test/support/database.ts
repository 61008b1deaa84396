import { getTableName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { migrateDatabase } from '@/db/migrateDatabase';

let sqlJs;

/** Real SQLite with the real migrations. `database.statements` logs the SQL that has run. */
export async function createTestDatabase() {
  sqlJs ??= await initSqlJs();
  const statements = [];
  const database = drizzle(new sqlJs.Database(), {
    logger: { logQuery: (statement) => statements.push(statement) },
  });
  await migrateDatabase(database);
  return Object.assign(database, { statements });
}

export function readRows(database, table) {
  return database.select().from(table).all();
}

/** Resolves to the SQL statements that ran during `action`. */
export async function recordStatements(database, action) {
  const startIndex = database.statements.length;
  await action();
  return database.statements.slice(startIndex);
}

/** Makes each `operation` (INSERT, UPDATE or DELETE) on `table` fail. Returns the undo function. */
export function failWrites(database, operation, table) {
  database.run(
    `CREATE TRIGGER fail_write BEFORE ${operation} ON ${getTableName(table)} BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => database.run('DROP TRIGGER fail_write');
}
