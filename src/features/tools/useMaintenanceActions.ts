import { getToday } from '@/core/dates';
import {
  deleteMaintenanceLog,
  markToolMaintained,
  revertMaintenanceChange,
  type MaintenanceChange,
} from '@/db/maintenanceLogs';
import type { MaintenanceLog, Tool } from '@/db/schema';
import { playCompletionHaptic } from '@/services/haptics';
import { showSnackbar, useSnackbar } from '@/stores/snackbar';

import { useToolWrite } from './useToolWrite';

interface MaintenanceActions {
  markMaintained: () => void;
  deleteLog: (log: MaintenanceLog) => void;
}

/** The one-tap changes to a tool's history. Each offers Undo. */
export function useMaintenanceActions({ id, name }: Pick<Tool, 'id' | 'name'>): MaintenanceActions {
  const writeTool = useToolWrite(id);

  function offerUndo(text: string, change: MaintenanceChange): void {
    const revertChange = (): void =>
      writeTool((database, { now }) => revertMaintenanceChange(database, change, now));
    showSnackbar({ text, action: { label: 'Undo', onPress: revertChange } });
  }

  function markMaintained(): void {
    const change = writeTool((database, context) =>
      markToolMaintained(database, id, getToday(), context),
    );
    const markedText = `${name} marked maintained.`;
    // The second tap of a double tap must not replace the first tap's Undo.
    const isUndoVisible = useSnackbar.getState().message?.text === markedText;
    if (change) {
      playCompletionHaptic();
      offerUndo(markedText, change);
    } else if (!isUndoVisible) {
      showSnackbar({ text: `${name} is already marked for today.` });
    }
  }

  function deleteLog(log: MaintenanceLog): void {
    const change = writeTool((database, { now }) => deleteMaintenanceLog(database, log, now));
    offerUndo('Entry deleted.', change);
  }

  return { markMaintained, deleteLog };
}
