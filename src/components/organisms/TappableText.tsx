import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useWordLookup } from '../../context/WordLookupContext';
import { parseMarkup, stripMarkup } from '../../domain/markup';
import { tokenizeWords } from '../../domain/spanish/text';
import { BRAND, FONT_FAMILIES } from '../../theme';
import { AppText, type AppTextProps } from '../atoms';

/** Spanish text whose words open their dictionary entry over the screen. */
export function TappableText({
  markup,
  variant = 'reading',
  weight,
}: { markup: string } & Pick<AppTextProps, 'variant' | 'weight'>): ReactElement {
  const textId = useId();
  const { selection, matches, selectWord } = useWordLookup();
  const text = stripMarkup(markup);
  const highlightedRange = selection?.textId === textId ? (matches?.[0] ?? selection) : undefined;
  // Markup can cover part of a word, as in "habl**o**", so emphasis is tracked per character.
  const emphasisFlags = parseMarkup(markup).flatMap(segment =>
    segment.text.split('').map(() => segment.style === 'emphasis'),
  );

  const parts: ReactNode[] = [];
  let renderedLength = 0;
  for (const { word, startIndex, endIndex } of tokenizeWords(text)) {
    const isEmphasized = emphasisFlags.slice(startIndex, endIndex).includes(true);
    const isHighlighted =
      highlightedRange && startIndex >= highlightedRange.startIndex && endIndex <= highlightedRange.endIndex;
    parts.push(
      text.slice(renderedLength, startIndex),
      <Text
        key={startIndex}
        suppressHighlighting
        style={[isEmphasized && styles.emphasized, isHighlighted && styles.highlighted]}
        onPress={event => selectWord({ textId, text, startIndex, endIndex, pageY: event.nativeEvent.pageY })}
      >
        {word}
      </Text>,
    );
    renderedLength = endIndex;
  }

  return (
    <AppText variant={variant} weight={weight} language="es">
      {parts}
      {text.slice(renderedLength)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  emphasized: { fontFamily: FONT_FAMILIES.bold },
  highlighted: { backgroundColor: BRAND.paleLime, color: BRAND.deepNavy, borderRadius: 4 },
});
