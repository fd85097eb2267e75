import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN, RADII, SIZES, SPACING } from '../../theme';
import { AppText, Row, Touchable } from '../atoms';

/** The selected chip is scrolled to at most this distance from the left edge. */
const SELECTED_CHIP_OFFSET = 80;

export interface SelectOption<TValue> {
  value: TValue;
  label: string;
}

export interface SelectProps<TValue, TOption = SelectOption<TValue>> {
  options: TOption[];
  value: TValue;
  onChange: (value: TValue) => void;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText weight={isSelected ? 'bold' : 'regular'} color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Single-choice chips. They scroll sideways to the screen's edges, unless wraps is set. */
export function ChipGroup<TValue>({
  options,
  value,
  onChange,
  wraps,
}: SelectProps<TValue> & { wraps?: boolean }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<TValue, number>());

  function scrollToChip(chipValue: TValue, animated: boolean): void {
    const chipOffset = chipOffsetsRef.current.get(chipValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_OFFSET), animated });
  }

  const chips = options.map(option => (
    <View
      key={option.label}
      onLayout={({ nativeEvent: { layout } }) => {
        chipOffsetsRef.current.set(option.value, layout.x);
        if (option.value === value) scrollToChip(value, false);
      }}
    >
      <Chip
        label={option.label}
        isSelected={option.value === value}
        onPress={() => {
          scrollToChip(option.value, true);
          onChange(option.value);
        }}
      />
    </View>
  ));
  if (wraps)
    return (
      <Row wraps style={styles.wrappedChips}>
        {chips}
      </Row>
    );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADII.pill, backgroundColor: surfaces.neutral },
  selectedChip: { backgroundColor: colors.accent },
  wrappedChips: { rowGap: 0 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
}));
