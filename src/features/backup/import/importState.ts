import { router } from 'expo-router';
import { create } from 'zustand';

import type { FileExchange, PickedFile } from '@/services/fileExchange';

import type { Backup } from '../backupFormat';
import { InvalidBackupError } from '../InvalidBackupError';
import type { ImportReport } from '../mergeBackup';
import { checkBackupSize, parseBackup } from '../parseBackup';
import { waitForPaint } from '../waitForPaint';

export type ImportMode = 'merge' | 'replace';

type ImportState =
  | { phase: 'idle' | 'reading' | 'importing' }
  | { phase: 'invalid'; cause: string }
  | { phase: 'preview'; fileName: string; backup: Backup }
  | { phase: 'done'; mode: ImportMode; report: ImportReport };

const READ_FAILURE_CAUSE =
  'It couldn’t be opened. If it’s kept in the cloud, download it to this phone first.';

/** Carries the picked file from Settings to the import screen. */
export const useImportState = create<ImportState>(() => ({ phase: 'idle' }));

export function setImportState(state: ImportState): void {
  useImportState.setState(state, true);
}

async function readBackupFile(file: PickedFile): Promise<ImportState> {
  try {
    checkBackupSize(file.byteCount);
    return { phase: 'preview', fileName: file.name, backup: parseBackup(await file.readBytes()) };
  } catch (error) {
    if (error instanceof InvalidBackupError) return { phase: 'invalid', cause: error.message };
    console.error(error);
    return { phase: 'invalid', cause: READ_FAILURE_CAUSE };
  }
}

async function loadBackupFile(file: PickedFile): Promise<void> {
  const readingState: ImportState = { phase: 'reading' };
  setImportState(readingState);
  await waitForPaint();
  const nextState = await readBackupFile(file);
  // During a slow read, the user can leave the screen and pick another file.
  if (useImportState.getState() === readingState) setImportState(nextState);
}

/** Opens the file picker, then the import screen. It resolves before the file has been read. */
export async function chooseBackupFile(fileExchange: FileExchange): Promise<void> {
  const file = await fileExchange.pickFile();
  if (!file) return;
  void loadBackupFile(file);
  router.navigate('/import');
}
