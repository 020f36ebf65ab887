import notifee from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    onBackgroundEvent: jest.fn(),
    requestPermission: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
  },
}));

const reminder = {
  id: 'max-duration',
  triggerAt: Date.now() + 3_600_000,
  title: 'Läuft die Zeit noch?',
  body: 'Praxis am Park',
  channelName: 'Erinnerungen',
};

test("a reminder passes Notifee's validation, in a channel that exists", async () => {
  await createNotifications().schedule(reminder);

  const channel = validateAndroidChannel(notifee.createChannel.mock.lastCall[0]);
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(channel.name).toBe('Erinnerungen');
  expect(notification.android.channelId).toBe(channel.id);
  expect(validateNotification(notification)).toMatchObject({ id: 'max-duration' });
});

test('a reminder needs no exact alarm', async () => {
  await createNotifications().schedule(reminder);

  const trigger = validateTrigger(notifee.createTriggerNotification.mock.lastCall[1]);
  expect(trigger.timestamp).toBe(reminder.triggerAt);
  expect(trigger.alarmManager).toBeUndefined();
});

test.each([
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('the authorization status %i is %s', async (authorizationStatus, expectedStatus) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await createNotifications().requestPermission()).toBe(expectedStatus);
});
