import { rebuildReminders } from '@/features/reminders/rebuildReminders';
import { useServices } from '@/services/services';
import { useDatabaseWrite, type WriteOperation } from '@/stores/database';

type ToolWrite = <Result>(
  operation: WriteOperation<Result>,
  options?: { mayPrompt: boolean },
) => Result;

/**
 * Returns a write for changes to the tool `toolId` or its history. The reminder is rescheduled in
 * the background, so neither the permission prompt nor a scheduling error can hold up the write.
 */
export function useToolWrite(toolId: string): ToolWrite {
  const services = useServices();
  const write = useDatabaseWrite();
  return (operation, options) => {
    const result = write(operation);
    void rebuildReminders(services, { ...options, changedToolId: toolId });
    return result;
  };
}
