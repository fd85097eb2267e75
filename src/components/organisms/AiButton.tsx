import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../../hooks/access/useAccess';
import { useAiUsage } from '../../hooks/ai/useAiUsage';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { Button, type ButtonProps } from '../atoms';

/** A button that states its cost in AI uses, and is disabled offline. */
export function AiButton({
  costsUse = true,
  isDisabled = false,
  ...buttonProps
}: Omit<ButtonProps, 'caption' | 'icon'> & { costsUse?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const remainingCount = useAiUsage()?.remaining_count;

  function formatCost(): string {
    if (!isOnline) return t('ai.needsConnection');
    if (isPremium) return t('ai.unlimited');
    if (!costsUse) return t('ai.noCost');
    return typeof remainingCount === 'number' ? t('ai.costAndRemaining', { count: remainingCount }) : t('ai.cost');
  }

  return <Button icon="sparkles" caption={formatCost()} isDisabled={isDisabled || !isOnline} {...buttonProps} />;
}
