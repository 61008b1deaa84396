export const GRANTED = { isAllowed: true, canPrompt: false };
export const DENIED = { isAllowed: false, canPrompt: false };
/** Before the first prompt, and on Android after one refusal. */
export const PROMPTABLE = { isAllowed: false, canPrompt: true };

/**
 * Records every call. Set `permission` to change the system setting, and `promptResult` to choose
 * the user's answer. Each reminder gets a new id, so a missing cancellation leaves two pending.
 */
export function createFakeScheduler() {
  const tapListeners = new Set();
  let launchToolId = null;
  let scheduledCount = 0;

  const scheduler = {
    permission: GRANTED,
    promptResult: GRANTED,
    pendingReminders: [],

    getPermission: jest.fn(async () => scheduler.permission),
    requestPermission: jest.fn(async () => {
      if (scheduler.permission.canPrompt) scheduler.permission = scheduler.promptResult;
    }),
    scheduleReminder: jest.fn(async (reminder) => {
      scheduledCount += 1;
      const id = `notification-${scheduledCount}`;
      scheduler.pendingReminders = [...scheduler.pendingReminders, { ...reminder, id }];
      return id;
    }),
    cancelReminder: jest.fn(async (notificationId) => {
      scheduler.pendingReminders = scheduler.pendingReminders.filter(
        ({ id }) => id !== notificationId,
      );
    }),
    listPendingIds: jest.fn(async () => scheduler.pendingReminders.map(({ id }) => id)),
    dismissReminder: jest.fn(async () => {}),
    addTapListener(onTap) {
      tapListeners.add(onTap);
      if (launchToolId) onTap(launchToolId);
      launchToolId = null;
      return () => tapListeners.delete(onTap);
    },

    /** While the app is closed, the tap is delivered at the next launch. */
    tapReminder(toolId) {
      if (tapListeners.size === 0) launchToolId = toolId;
      tapListeners.forEach((onTap) => onTap(toolId));
    },
  };
  return scheduler;
}
