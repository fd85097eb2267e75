import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { runInBackground } from '../../services/runInBackground';
import { useSetting } from './useSetting';

/** Keeps the phone's scheduled notification synchronized with the reminder setting and the interface language. */
export function useDailyReminder(): void {
  const { t } = useTranslation();
  const { clock, notifications } = useServices();
  const [reminderHour] = useSetting('reminderHour');

  useEffect(() => {
    if (reminderHour === null) return runInBackground(notifications.cancelDailyReminder());
    const now = clock.getTime();
    const todayAtHour = setHours(startOfDay(now), reminderHour);
    runInBackground(
      notifications.scheduleDailyReminder({
        firstTime: addDays(todayAtHour, todayAtHour.getTime() > now ? 0 : 1).getTime(),
        title: t('reminder.title'),
        body: t('reminder.body'),
        channelName: t('settings.reminder'),
      }),
    );
  }, [clock, notifications, reminderHour, t]);
}
