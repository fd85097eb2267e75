import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, Row } from '../../../../components/atoms';
import { HeroCard } from '../../../../components/molecules';
import { parseMarkup, stripMarkup } from '../../../../domain/markup';
import { BRAND, RADII, SPACING } from '../../../../theme';

function PatternSlot({ markup }: { markup: string }): ReactElement {
  const isKeySlot = parseMarkup(markup).some(segment => segment.style === 'emphasis');
  return (
    <View style={[styles.slot, isKeySlot && styles.keySlot]}>
      <AppText weight="bold" color={isKeySlot ? 'onAccent' : 'text'} language="zh">
        {stripMarkup(markup)}
      </AppText>
    </View>
  );
}

export function PatternCard({ patterns }: { patterns: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <AppText variant="caption" color="neutral">
        {t('grammar.pattern')}
      </AppText>
      {patterns.map((pattern, patternIndex) => (
        <Fragment key={pattern}>
          {patternIndex > 0 && <Divider />}
          <Row wraps style={styles.pattern}>
            {pattern.split(' + ').map((slot, slotIndex) => (
              <Fragment key={slotIndex}>
                {slotIndex > 0 && <AppText>+</AppText>}
                <PatternSlot markup={slot} />
              </Fragment>
            ))}
          </Row>
        </Fragment>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  pattern: { gap: 6 },
  slot: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.hero,
    backgroundColor: BRAND.periwinkle,
  },
  keySlot: { backgroundColor: BRAND.paleLime },
});
