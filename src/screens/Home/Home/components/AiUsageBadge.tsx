import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/atoms';
import { BadgeButton } from '../../../../components/molecules';
import { useIsPremium, useOpenPaywall } from '../../../../hooks/access/useAccess';
import { useAiUsage } from '../../../../hooks/ai/useAiUsage';

export function AiUsageBadge(): ReactElement | null {
  const { t } = useTranslation();
  const usage = useAiUsage();
  const openPaywall = useOpenPaywall();
  if (useIsPremium()) return <Badge isLarge tone="purple" icon="premium" label="AI ∞" />;
  if (!usage || usage.remaining_count === null) return null;
  const { remaining_count: count, limit } = usage;
  return (
    <BadgeButton
      tone="purple"
      icon="sparkles"
      label={`AI ${count}/${limit}`}
      accessibleLabel={t('home.aiUsesLeft', { count, limit })}
      onPress={openPaywall}
    />
  );
}
