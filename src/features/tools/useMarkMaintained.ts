import { getToday } from '@/core/dates';
import { markToolMaintained, revertMaintenanceChange } from '@/db/maintenanceLogs';
import type { Tool } from '@/db/schema';
import { playCompletionHaptic } from '@/services/haptics';
import { showSnackbar, useSnackbar } from '@/stores/snackbar';

import { useToolWrite } from './useToolWrite';

/** Returns a function that marks the tool maintained today and offers Undo. */
export function useMarkMaintained({ id, name }: Pick<Tool, 'id' | 'name'>): () => void {
  const writeTool = useToolWrite(id);
  const markedText = `${name} marked maintained.`;

  return () => {
    const change = writeTool((database, context) =>
      markToolMaintained(database, id, getToday(), context),
    );
    if (!change) {
      // The second tap of a double tap must not replace the first tap's Undo.
      const isUndoVisible = useSnackbar.getState().message?.text === markedText;
      if (!isUndoVisible) showSnackbar({ text: `${name} is already marked for today.` });
      return;
    }
    const revertChange = (): void =>
      writeTool((database, { now }) => revertMaintenanceChange(database, change, now));
    playCompletionHaptic();
    showSnackbar({ text: markedText, action: { label: 'Undo', onPress: revertChange } });
  };
}
