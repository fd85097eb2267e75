import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../context/ConfirmationContext';
import { useIsPremium, useOpenPaywall } from '../access/useAccess';
import { useSetting } from '../app/useSetting';
import { useAiUsage } from './useAiUsage';

/** Returns a function that runs action once the learner has a use left and has accepted the notice about the model. */
export function useAiGate(): (action: () => void, costsUse?: boolean) => void {
  const { t } = useTranslation();
  const usage = useAiUsage();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const requestConfirmation = useRequestConfirmation();
  const [hasAcceptedNotice, setHasAcceptedNotice] = useSetting('hasAcceptedAiNotice');

  function runAfterNotice(action: () => void): void {
    if (hasAcceptedNotice) return action();
    requestConfirmation({
      title: t('ai.noticeTitle'),
      message: t('ai.noticeMessage'),
      confirmLabel: t('ai.noticeConfirm'),
      onConfirm: () => {
        setHasAcceptedNotice(true);
        action();
      },
    });
  }

  return (action, costsUse = true) => {
    if (costsUse && !isPremium && usage?.remaining_count === 0) openPaywall(() => runAfterNotice(action));
    else runAfterNotice(action);
  };
}
