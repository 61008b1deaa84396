import type { Scheduler } from '@/services/scheduler';

/** Tracks which reminders are pending, and delivers none. `isDenied` is a final refusal. */
export function createBrowserScheduler(isDenied: boolean): Scheduler {
  const pendingIds = new Set<string>();
  return {
    getPermission: async () => ({ isAllowed: !isDenied, canPrompt: false }),
    requestPermission: async () => {},
    async scheduleReminder({ toolId }) {
      pendingIds.add(toolId);
      return toolId;
    },
    async cancelReminder(notificationId) {
      pendingIds.delete(notificationId);
    },
    listPendingIds: async () => [...pendingIds],
    dismissReminder: async () => {},
    addTapListener: () => () => {},
  };
}
