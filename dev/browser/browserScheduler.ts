import type { Scheduler } from '@/services/scheduler';

export function createBrowserScheduler(isDenied: boolean): Scheduler {
  return { getPermission: async () => ({ isAllowed: !isDenied, canPrompt: false }) };
}
