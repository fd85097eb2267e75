import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency, TriggerType } from 'react-native-notify-kit';
import type { Notifications } from '../services/interfaces/device';

const REMINDER_ID = 'daily-reminder';

export const notifications: Notifications = {
  requestPermission: async () =>
    (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  scheduleDailyReminder: async ({ firstTime, title, body, channelName }) => {
    await notifee.createChannel({ id: REMINDER_ID, name: channelName });
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title,
        body,
        android: { channelId: REMINDER_ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      },
      // The default alarm type would need the exact alarm permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstTime,
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancelDailyReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),
};
