import { useState, type ReactElement } from 'react';
import { createWordTiles } from '../../../domain/exercises/wordTiles';
import type { OrderExercise } from '../../../domain/exercises/types';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../../theme';
import { AppText, Row, Touchable } from '../../atoms';

interface WordOrderInputProps {
  exercise: OrderExercise;
  isDisabled: boolean;
  /** Receives the sentence once every tile is placed, and '' before that. */
  onChange: (sentence: string) => void;
}

export function WordOrderInput({ exercise, isDisabled, onChange }: WordOrderInputProps): ReactElement {
  const styles = useStyles();
  const tiles = createWordTiles(exercise);
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);

  function toggleTile(tileIndex: number): void {
    const newIndexes = placedIndexes.includes(tileIndex)
      ? placedIndexes.filter(index => index !== tileIndex)
      : [...placedIndexes, tileIndex];
    setPlacedIndexes(newIndexes);
    onChange(newIndexes.length === tiles.length ? newIndexes.map(index => tiles[index]).join(' ') : '');
  }

  // A placed tile stays in the bank, invisible, so that the others do not move under the learner's finger.
  const renderTile = (tileIndex: number, isHidden = false): ReactElement => (
    <Touchable
      key={tileIndex}
      aria-hidden={isHidden}
      disabled={isDisabled || isHidden}
      onPress={() => toggleTile(tileIndex)}
      style={[styles.tile, isHidden && styles.hiddenTile]}
    >
      <AppText variant="reading" weight="semiBold" language="es">
        {tiles[tileIndex]}
      </AppText>
    </Touchable>
  );

  return (
    <>
      <Row wraps align="flex-start" style={styles.sentence}>
        {placedIndexes.map(index => renderTile(index))}
      </Row>
      {!isDisabled && (
        <Row wraps justify="center">
          {tiles.map((_tile, index) => renderTile(index, placedIndexes.includes(index)))}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  sentence: { minHeight: 120, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: surfaces.neutral },
  tile: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.icon,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hiddenTile: { opacity: 0 },
}));
