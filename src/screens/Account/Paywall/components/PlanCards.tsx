import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Column, Row } from '../../../../components/atoms';
import { RadioCard } from '../../../../components/molecules';
import type { Plan } from '../../../../domain/access';
import { useUiLanguage } from '../../../../i18n/useUiLanguage';
import type { PlanOffer } from '../../../../services/interfaces/subscriptions';

interface PlanCardsProps {
  offers: PlanOffer[];
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanCards({ offers, selectedPlan, onSelect }: PlanCardsProps): ReactElement {
  const { t } = useTranslation();
  const language = useUiLanguage();
  const monthlyPrice = offers.find(offer => offer.plan === 'monthly')?.price;
  return (
    <Column role="radiogroup" gap="sm">
      {offers.map(({ plan, price, displayPrice, currencyCode }) => {
        const savedPercent =
          plan === 'yearly' && monthlyPrice ? Math.floor(100 * (1 - price / (12 * monthlyPrice))) : 0;
        const pricePerMonth = new Intl.NumberFormat(language, {
          style: 'currency',
          currency: currencyCode,
          maximumSignificantDigits: 3,
        }).format(price / 12);
        return (
          <RadioCard key={plan} isSelected={plan === selectedPlan} onPress={() => onSelect(plan)}>
            <Column isFlexible>
              <Row wraps>
                <AppText variant="heading">{t(`paywall.plans.${plan}`)}</AppText>
                {savedPercent > 0 && <Badge tone="green" label={t('paywall.saving', { percent: savedPercent })} />}
              </Row>
              {plan === 'yearly' && (
                <AppText variant="caption" color="neutral">
                  {t('paywall.perMonth', { price: pricePerMonth })}
                </AppText>
              )}
            </Column>
            <AppText variant="heading">{displayPrice}</AppText>
          </RadioCard>
        );
      })}
    </Column>
  );
}
