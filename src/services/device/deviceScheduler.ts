import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Scheduler } from '../scheduler';

const CHANNEL_ID = 'maintenance';

/** Both platforms replace a pending request that has the same identifier. */
function getNotificationId(toolId: string): string {
  return `maintenance-${toolId}`;
}

/** Android keeps the user's settings for a channel that already exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Maintenance reminders',
    description: 'A reminder on the morning a tool is due for maintenance.',
    // Lower levels show no banner.
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createDeviceScheduler(): Scheduler {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
      // On Android 13+, only `status` reflects the app's notification switch, and it is `denied`
      // before the first prompt. On iOS, provisional authorization has the status `undetermined`.
      const isAuthorized =
        status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
      return {
        isAllowed: isAuthorized && !(await isChannelBlocked()),
        canPrompt: !granted && canAskAgain,
      };
    },

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    async scheduleReminder({ toolId, title, body, time }) {
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: getNotificationId(toolId),
        content: { title, body, sound: true, data: { toolId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (notificationId) =>
      Notifications.cancelScheduledNotificationAsync(notificationId),

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    dismissReminder: (toolId) => Notifications.dismissNotificationAsync(getNotificationId(toolId)),

    addTapListener(onTap) {
      // The native module stores a response before it emits the event, so a tap at launch can
      // arrive both ways. Reading only the stored response reports it once.
      function consumeLastResponse(): void {
        const response = Notifications.getLastNotificationResponse();
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const toolId = response.notification.request.content.data?.toolId;
        if (typeof toolId === 'string') onTap(toolId);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
      consumeLastResponse();
      return () => subscription.remove();
    },
  };
}
