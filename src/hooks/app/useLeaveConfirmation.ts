import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../context/ConfirmationContext';
import { useAppNavigation } from '../../navigation/types';

/** Asks before the learner leaves a screen with typed text that has not been sent or stored. */
export function useLeaveConfirmation(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  usePreventRemove(hasUnsavedText, ({ data }) =>
    requestConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
