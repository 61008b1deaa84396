import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies pending migrations in one transaction, then enables foreign keys. */
export async function migrateDatabase(database: Database): Promise<void> {
  // A migration that rebuilds a table would cascade-delete its children with foreign keys on.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // This migrator reads bundled SQL and uses only what every synchronous driver provides.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}
