import { lightFormat } from 'date-fns/lightFormat';

import type { Preferences } from '@/core/preferences';
import { readArchive } from '@/db/archive';
import type { Database } from '@/db/database';

import { SCHEMA_VERSION } from './backupFormat';

/** "archive-20240601-1830.json", in local time. */
export function getBackupFileName(now: Date): string {
  return `archive-${lightFormat(now, 'yyyyMMdd-HHmm')}.json`;
}

/** Returns the JSON text of a backup file. */
export function exportBackup(database: Database, settings: Preferences, now: Date): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    settings,
    ...readArchive(database),
  });
}
