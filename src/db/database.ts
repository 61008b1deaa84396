import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { Instant } from '@/core/dates';

/** A connection or an open transaction, on expo-sqlite or on sql.js. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The clock and id source of one user action. */
export interface WriteContext {
  now: Instant;
  createId: () => string;
}
