export interface NotificationPermission {
  /** False also when the permission is granted but the Android channel is blocked. */
  isAllowed: boolean;
  /** Whether the system would still show its permission prompt. */
  canPrompt: boolean;
}

/** Local notifications. */
export interface Scheduler {
  getPermission: () => Promise<NotificationPermission>;
}
