import { diffWords } from 'diff';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../../api/types';
import { AppText, Column } from '../../atoms';
import { MarkupText } from '../../molecules';
import { RADII, SPACING, useTheme } from '../../../theme';
import { GrammarLink } from '../GrammarLink';

/** Shows the removed words struck through and the added ones in bold. */
export function TextDifference({ original, corrected }: { original: string; corrected: string }): ReactElement {
  const changes = diffWords(original, corrected);
  return (
    <AppText variant="reading" language="es">
      {changes.map(({ value, added, removed }, index) => {
        if (removed)
          return (
            <AppText key={index} variant="reading" color="red" style={styles.removed}>
              {value}
            </AppText>
          );
        if (added)
          return (
            <AppText key={index} variant="reading" weight="bold" color="green">
              {changes[index - 1]?.removed ? ` ${value}` : value}
            </AppText>
          );
        return value;
      })}
    </AppText>
  );
}

export function CorrectionCard({ correction }: { correction: ApiSchemas['Correction'] }): ReactElement {
  return (
    <Column gap="xs" style={[styles.card, { backgroundColor: useTheme().surfaces.orange }]}>
      <TextDifference original={correction.original} corrected={correction.corrected} />
      <MarkupText markup={correction.reason} />
      <GrammarLink grammarId={correction.grammar_id} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.card },
  removed: { textDecorationLine: 'line-through' },
});
