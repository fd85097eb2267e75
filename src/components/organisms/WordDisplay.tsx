import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '../../domain/lexicon';
import { useIsCompactScreen } from '../../hooks/app/useIsCompactScreen';
import { SPACING } from '../../theme';
import { AppText, Column, Row } from '../atoms';
import { Headword, LevelBadge, WordClassBadge } from '../molecules';
import { PlayWordButton } from './PlayButton';

/** A word on its own, centred, as on a flashcard. */
export function WordDisplay({ entry, autoPlays }: { entry: Entry; autoPlays?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" style={!useIsCompactScreen() && styles.display}>
      <Row gap="xs">
        <WordClassBadge entry={entry} />
        <LevelBadge level={entry.level} />
      </Row>
      <Headword entry={entry} variant="display" isCentered />
      <AppText language="ipa" color="neutral" isCentered>
        {entry.ipa}
      </AppText>
      <PlayWordButton entry={entry} variant="accent" autoPlays={autoPlays} />
    </Column>
  );
}

const styles = StyleSheet.create({ display: { paddingVertical: SPACING.lg } });
