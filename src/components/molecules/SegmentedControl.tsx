import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../atoms';
import type { SelectOption, SelectProps } from './ChipGroup';

type Segment<TValue> = SelectOption<TValue> & { isLocked?: boolean };

export function SegmentedControl<TValue>({
  options,
  value,
  onChange,
}: SelectProps<TValue, Segment<TValue>>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="none" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'neutral';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.isLocked ? t('access.lockedItem', { name: option.label }) : option.label}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <Row gap="xs" justify="center" style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText weight="semiBold" color={color} isCentered>
                {option.label}
              </AppText>
              {option.isLocked && <Icon name="lock" size={14} color={color} />}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: surfaces.neutral },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.pill },
  selectedSegment: { backgroundColor: colors.primary },
}));
