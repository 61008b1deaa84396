import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrateDatabase';
import { useDatabaseRevision } from '@/stores/database';
import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAssetId from 'sql.js/dist/sql-wasm-browser.wasm';

const STORAGE_KEY = 'database';

/** Opens SQLite in memory and copies it to IndexedDB after every committed write. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAssetId).uri });
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const database = drizzle(connection);
  await migrateDatabase(database);

  useDatabaseRevision.subscribe(() => {
    void set(STORAGE_KEY, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
  });
  return database;
}
