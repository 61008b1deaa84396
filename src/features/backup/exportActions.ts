import type { Database } from '@/db/database';
import type { TextFile } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import { usePreferences } from '@/stores/preferences';
import { showSnackbar } from '@/stores/snackbar';

import { exportBackup, getBackupFileName } from './exportBackup';
import { waitForPaint } from './waitForPaint';

function createBackupFile(database: Database): TextFile {
  const now = new Date();
  return {
    name: getBackupFileName(now),
    mimeType: 'application/json',
    text: exportBackup(database, usePreferences.getState(), now),
  };
}

/** Announces nothing, because the share sheet does not report whether the user cancelled. */
export async function shareBackup({ database, fileExchange }: Services): Promise<void> {
  await waitForPaint();
  await fileExchange.shareTextFile(createBackupFile(database));
}

/** Android's share sheet often has no way to save a file on the phone itself. */
export async function saveBackupToDirectory({ database, fileExchange }: Services): Promise<void> {
  const directory = await fileExchange.pickDirectory();
  if (!directory) return;
  const file = createBackupFile(database);
  await directory.saveTextFile(file);
  showSnackbar({ text: `Saved as ${file.name}` });
}
