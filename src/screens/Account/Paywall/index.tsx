import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Column, Row, TileMotif } from '../../../components/atoms';
import { Notice, OfflineBanner } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { useShowToast } from '../../../context/ToastContext';
import type { Plan } from '../../../domain/access';
import { useIsPremium } from '../../../hooks/access/useAccess';
import type { ScreenProps } from '../../../navigation/types';
import { BRAND, DARK_THEME, SPACING, ThemeContext } from '../../../theme';
import { Benefits } from './components/Benefits';
import { PlanCards } from './components/PlanCards';
import { usePlanOffersQuery, useStoreAction } from './hooks/usePurchase';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const offersQuery = usePlanOffersQuery();
  const storeAction = useStoreAction();
  const [chosenPlan, setChosenPlan] = useState<Plan>('yearly');
  const offer = offersQuery.data?.find(({ plan }) => plan === chosenPlan) ?? offersQuery.data?.[0];
  const outcome = storeAction.data;

  useEffect(() => {
    if (!isPremium) return;
    showToast({ text: t('paywall.welcome') });
    navigation.goBack();
  }, [isPremium, navigation, showToast, t]);

  const footer = (
    <>
      {outcome && outcome !== 'purchased' && outcome !== 'cancelled' && (
        <Notice tone="orange" icon="alert" message={t(`paywall.outcomes.${outcome}`)} />
      )}
      <Button
        variant="accent"
        label={t(offer?.isTrialEligible ? 'paywall.startTrial' : 'paywall.subscribe')}
        isDisabled={!offer}
        isLoading={storeAction.isPending}
        onPress={() => storeAction.mutate(offer?.plan ?? chosenPlan)}
      />
      {offer && (
        <AppText variant="caption" color="neutral" isCentered>
          {t(`paywall.${offer.isTrialEligible ? 'trialTerms' : 'terms'}.${offer.plan}`, { price: offer.displayPrice })}
        </AppText>
      )}
    </>
  );

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen
        backIcon="close"
        headerAction={
          <Button
            variant="plain"
            isCompact
            label={t('paywall.restore')}
            isDisabled={storeAction.isPending}
            onPress={() => storeAction.mutate('restore')}
          />
        }
        footer={footer}
      >
        <View aria-hidden style={styles.motif}>
          <TileMotif size={200} petalColor={BRAND.white} />
        </View>
        <Benefits />
        <Column isGrowing gap="md">
          <OfflineBanner feature="account" />
          {offersQuery.data && (
            <PlanCards offers={offersQuery.data} selectedPlan={offer?.plan} onSelect={setChosenPlan} />
          )}
          {offersQuery.isLoading && (
            <ActivityIndicator size="large" color={BRAND.lime} aria-label={t('common.loading')} />
          )}
          {offersQuery.isError && (
            <Notice
              tone="red"
              icon="alert"
              message={t('paywall.outcomes.storeUnavailable')}
              action={{ label: t('common.retry'), onPress: () => void offersQuery.refetch() }}
            />
          )}
        </Column>
        <Column>
          <Row wraps justify="center" gap="xl">
            {(['terms', 'privacy'] as const).map(page => (
              <Button
                key={page}
                variant="link"
                isCompact
                label={t(`information.${page}.title`)}
                onPress={() => navigation.navigate('Information', { page })}
              />
            ))}
          </Row>
          <AppText variant="caption" color="neutral" isCentered>
            {t('common.disclaimer')}
          </AppText>
        </Column>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  motif: { position: 'absolute', top: -SPACING.lg, right: 0, opacity: 0.07 },
});
