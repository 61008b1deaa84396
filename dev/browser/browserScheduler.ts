import type { Scheduler } from '@/services/scheduler';

/** Tracks which reminders are pending, and delivers none. The prompt is a browser dialog. */
export function createBrowserScheduler(isDenied: boolean): Scheduler {
  const pendingIds = new Set<string>();
  let isAllowed = !isDenied;
  return {
    getPermission: async () => ({ isAllowed, canPrompt: !isAllowed }),
    async requestPermission() {
      isAllowed = window.confirm('On a phone, the system asks: allow notifications?');
    },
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
