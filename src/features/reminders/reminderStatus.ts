import { create } from 'zustand';

import type { NotificationPermission } from '@/services/scheduler';

export interface ScheduledReminder {
  notificationId: string;
  time: Date;
}

export interface ReminderStatus {
  /** Null until it has been read, and while the automatic prompt is open. */
  permission: NotificationPermission | null;
  /** The reminders that the system has accepted, by tool id. */
  reminders: Map<string, ScheduledReminder>;
  /** Counts the rebuilds that are queued or running. */
  rebuildCount: number;
}

export const useReminderStatus = create<ReminderStatus>(() => ({
  permission: null,
  reminders: new Map(),
  rebuildCount: 0,
}));
