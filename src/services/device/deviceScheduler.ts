import * as Notifications from 'expo-notifications';

import type { Scheduler } from '../scheduler';

export function createDeviceScheduler(): Scheduler {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return { isAllowed: granted, canPrompt: !granted && canAskAgain };
    },
  };
}
