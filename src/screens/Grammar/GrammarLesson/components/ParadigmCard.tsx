import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Card, Column, Row } from '../../../../components/atoms';
import { MarkupText } from '../../../../components/molecules';
import type { ParadigmTable } from '../../../../domain/lessons';
import { stripMarkup } from '../../../../domain/markup';
import { tokenizeWords } from '../../../../domain/spanish/text';
import { createThemedStyles, SPACING } from '../../../../theme';

const LETTER_WIDTH = 8.6;
const MIN_LETTER_COUNT = 6;

export function ParadigmCard({ table: { columns, rows } }: { table: ParadigmTable }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const allRows = [columns, ...rows];
  // A column is at least as wide as its longest word, so the table scrolls sideways instead of breaking words.
  const columnWidths = columns.map((_column, columnIndex) => {
    const words = allRows.flatMap(row => tokenizeWords(stripMarkup(row[columnIndex] ?? '')));
    return Math.max(MIN_LETTER_COUNT, ...words.map(({ word }) => word.length)) * LETTER_WIDTH * fontScale;
  });

  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} persistentScrollbar contentContainerStyle={styles.table}>
        {allRows.map((row, rowIndex) => (
          <Row key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
            {row.map((cell, columnIndex) => (
              <Column key={columnIndex} isGrowing style={{ width: columnWidths[columnIndex] }}>
                <MarkupText
                  markup={cell}
                  language="zh"
                  weight={rowIndex === 0 ? 'semiBold' : undefined}
                  color={rowIndex === 0 ? 'neutral' : 'text'}
                />
              </Column>
            ))}
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  card: { padding: 0, overflow: 'hidden' },
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  headerRow: { backgroundColor: surfaces.neutral },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
}));
