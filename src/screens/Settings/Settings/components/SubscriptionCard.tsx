import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../../components/atoms';
import { HeroCard, SectionHeader } from '../../../../components/molecules';
import { useServices } from '../../../../context/RuntimeContext';
import { useIsPremium, useOpenPaywall } from '../../../../hooks/access/useAccess';
import { useFormatDate } from '../../../../i18n/useFormatDate';
import { runInBackground } from '../../../../services/runInBackground';
import type { RootState } from '../../../../store/openStore';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const formatDate = useFormatDate();
  const openPaywall = useOpenPaywall();
  const { plan, expiresAt } = useSelector((state: RootState) => state.entitlement);

  if (!useIsPremium() || plan === 'none' || expiresAt === null) {
    return (
      <HeroCard>
        <SectionHeader title={t('settings.freePlan')} subtitle={t('settings.freePlanHint')} />
        <Button variant="accent" icon="premium" label={t('access.seePlans')} onPress={openPaywall} />
      </HeroCard>
    );
  }
  return (
    <HeroCard>
      <SectionHeader
        title={`Apto Premium · ${t(`paywall.plans.${plan}`)}`}
        subtitle={t('settings.validUntil', { date: formatDate(expiresAt, 'date') })}
      />
      <Button
        variant="muted"
        label={t('settings.manageSubscription')}
        onPress={() => runInBackground(Linking.openURL(subscriptions.managementUrl))}
      />
    </HeroCard>
  );
}
