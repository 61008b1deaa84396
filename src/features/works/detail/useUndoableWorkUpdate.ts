import type { WorkFields } from '@/core/records/work';
import { updateWork } from '@/db/works';
import { playCompletionHaptic } from '@/services/haptics';
import { useDatabaseWrite } from '@/stores/database';
import { showSnackbar } from '@/stores/snackbar';

interface WorkUpdate {
  fields: Partial<WorkFields>;
  previousFields: Partial<WorkFields>;
  message: string;
}

/** Returns a function that writes `fields` and offers an Undo that writes `previousFields`. */
export function useUndoableWorkUpdate(workId: string): (update: WorkUpdate) => void {
  const write = useDatabaseWrite();
  const writeFields = (fields: Partial<WorkFields>): void =>
    write((database, { now }) => updateWork(database, workId, fields, now));
  return ({ fields, previousFields, message }) => {
    writeFields(fields);
    playCompletionHaptic();
    showSnackbar({
      text: message,
      action: { label: 'Undo', onPress: () => writeFields(previousFields) },
    });
  };
}
