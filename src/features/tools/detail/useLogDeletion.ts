import { useRef } from 'react';

import {
  deleteMaintenanceLog,
  revertMaintenanceChange,
  type MaintenanceChange,
} from '@/db/maintenanceLogs';
import type { MaintenanceLog } from '@/db/schema';
import { showSnackbar, useSnackbar } from '@/stores/snackbar';

import { useToolWrite } from '../useToolWrite';

interface UndoAction {
  /** Latest first. */
  changes: MaintenanceChange[];
  onPress: () => void;
}

function listUndoableChanges(undoAction: UndoAction | null): MaintenanceChange[] {
  const visibleAction = useSnackbar.getState().message?.action;
  return undoAction && undoAction.onPress === visibleAction?.onPress ? undoAction.changes : [];
}

/**
 * Returns a function that deletes a log and offers Undo. Consecutive deletions share one Undo,
 * because the second tap of a double tap deletes the row that has moved up.
 */
export function useLogDeletion(toolId: string): (log: MaintenanceLog) => void {
  const writeTool = useToolWrite(toolId);
  const undoActionRef = useRef<UndoAction>(null);

  return (log) => {
    const changes = [
      writeTool((database, { now }) => deleteMaintenanceLog(database, log, now)),
      ...listUndoableChanges(undoActionRef.current),
    ];
    const onPress = (): void =>
      writeTool((database, { now }) => {
        for (const change of changes) revertMaintenanceChange(database, change, now);
      });
    undoActionRef.current = { changes, onPress };
    showSnackbar({
      text: changes.length === 1 ? 'Entry deleted.' : `${changes.length} entries deleted.`,
      action: { label: 'Undo', onPress },
    });
  };
}
