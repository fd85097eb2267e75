import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, Column, Icon, IconTile, Row } from '../../../../components/atoms';
import { useIsCompactScreen } from '../../../../hooks/app/useIsCompactScreen';
import { SPACING } from '../../../../theme';

const BENEFITS = [
  { name: 'levels', icon: 'unlock' },
  { name: 'ai', icon: 'sparkles' },
  { name: 'audio', icon: 'download' },
] as const;

/** A compact screen gets only the titles, so that both plans stay in view. */
export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <Column gap={isCompact ? 'xs' : 'lg'} style={!isCompact && styles.regular}>
      {!isCompact && (
        <Row>
          <Badge isLarge tone="lime" icon="premium" label="Apto Premium" />
        </Row>
      )}
      <AppText role="heading" variant="title">
        {t('paywall.headline')}
      </AppText>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          {isCompact ? <Icon name={icon} color="lime" size={18} /> : <IconTile icon={icon} tone="lime" />}
          <Column isFlexible>
            <AppText variant={isCompact ? 'body' : 'label'}>{t(`paywall.benefits.${name}.title`)}</AppText>
            {!isCompact && (
              <AppText variant="caption" color="neutral">
                {t(`paywall.benefits.${name}.description`)}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ regular: { paddingVertical: SPACING.lg } });
