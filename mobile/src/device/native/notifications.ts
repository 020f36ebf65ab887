import { lightPalette } from '@klarzeit/common';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { Notifications } from '../Device';

const channelId = 'reminders';

export function createNotifications(): Notifications {
  // Notifee requires a background handler. A tap only opens the app, so there is nothing to do.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
    },

    async schedule({ id, triggerAt, title, body, channelName }) {
      await notifee.createChannel({
        id: channelId,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {
            channelId,
            smallIcon: 'ic_mark',
            color: lightPalette.primary,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
        { type: TriggerType.TIMESTAMP, timestamp: triggerAt },
      );
    },

    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
