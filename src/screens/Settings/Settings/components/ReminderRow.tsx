import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../../../context/ConfirmationContext';
import { useServices } from '../../../../context/RuntimeContext';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import { useSetting } from '../../../../hooks/app/useSetting';
import { runInBackground } from '../../../../services/runInBackground';
import { OptionRow } from './SettingRow';

const REMINDER_HOURS = [7, 8, 12, 18, 20, 21, 22];

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { notifications, permissions } = useServices();
  const requestConfirmation = useRequestConfirmation();
  const [reminderHour, setReminderHour] = useSetting('reminderHour');

  const changeHour = useAppMutation({
    mutationFn: async (hour: number | null) => {
      if (hour === null || (await notifications.requestPermission())) return setReminderHour(hour);
      requestConfirmation({
        title: t('reminder.deniedTitle'),
        message: t('reminder.deniedMessage'),
        confirmLabel: t('speech.openSettings'),
        onConfirm: () => runInBackground(permissions.openSettings()),
      });
    },
  });

  return (
    <OptionRow
      icon="bell"
      tone="pink"
      title={t('settings.reminder')}
      options={[
        { value: null, label: t('reminder.off') },
        ...REMINDER_HOURS.map(hour => ({ value: hour, label: `${hour}:00` })),
      ]}
      value={reminderHour}
      onChange={changeHour.mutate}
    />
  );
}
