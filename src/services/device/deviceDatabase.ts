import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrateDatabase';

const DATABASE_FILE_NAME = 'archive.db';

/** Opens and migrates the archive. A failure closes the connection and leaves the file as it is. */
export async function openDeviceDatabase(): Promise<Database> {
  const connection = openDatabaseSync(DATABASE_FILE_NAME);
  try {
    connection.execSync('PRAGMA journal_mode = WAL');
    const database = drizzle(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}
