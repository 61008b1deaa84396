export interface NotificationPermission {
  /** False also when the permission is granted but the Android channel is blocked. */
  isAllowed: boolean;
  /** Whether the system would still show its permission prompt. */
  canPrompt: boolean;
}

export interface Reminder {
  toolId: string;
  title: string;
  body: string;
  /** Must be in the future. */
  time: Date;
}

/** Local notifications. */
export interface Scheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves once the user has answered it. */
  requestPermission: () => Promise<void>;
  /** Resolves to the notification id. */
  scheduleReminder: (reminder: Reminder) => Promise<string>;
  /** Does nothing if `notificationId` is not pending. */
  cancelReminder: (notificationId: string) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Removes the tool's delivered reminder, if any, from the notification centre. */
  dismissReminder: (toolId: string) => Promise<void>;
  /**
   * Calls `onTap` once for each tapped reminder, including the one that launched the app.
   * Returns the function that removes the listener.
   */
  addTapListener: (onTap: (toolId: string) => void) => () => void;
}
