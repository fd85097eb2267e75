import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWordLookup, type WordSelection } from '../../context/WordLookupContext';
import type { PhraseMatch } from '../../database/content/lookup';
import { markSentence } from '../../domain/markup';
import { formatFormTags } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/types';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { AppText, Button, Column, IconButton, Row } from '../atoms';
import { Headword, HeroCard, WordClassBadge } from '../molecules';
import { PlayWordButton } from './PlayButton';
import { SaveButton } from './SaveButton';

// Less than half, because a player or a footer moves the card up from the bottom of the window.
const MAX_TAP_FRACTION_ABOVE_CARD = 0.47;

interface MatchCardProps {
  selection: WordSelection;
  matches: PhraseMatch[];
  onClose: () => void;
}

function MatchCard({ selection, matches, onClose }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [matchIndex, setMatchIndex] = useState(0);
  const match = matches[matchIndex];
  const closeButton = <IconButton icon="close" label={t('lookup.close')} onPress={onClose} />;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  if (!match) {
    return (
      <HeroCard>
        <Row justify="space-between">
          <AppText>
            {t('lookup.notFound', { word: selection.text.slice(selection.startIndex, selection.endIndex) })}
          </AppText>
          {closeButton}
        </Row>
      </HeroCard>
    );
  }

  const { entry, form, tags } = match;
  return (
    <HeroCard>
      <Column>
        <Row align="flex-start">
          <Column isFlexible>
            <Row wraps>
              <Headword entry={entry} />
              <WordClassBadge entry={entry} />
            </Row>
            <AppText>{entry.meaning}</AppText>
            {tags.length > 0 && (
              <AppText
                variant="caption"
                color="neutral"
                numberOfLines={3}
              >{`${form} · ${formatFormTags(t, tags).join(' / ')}`}</AppText>
            )}
          </Column>
          <PlayWordButton entry={entry} variant="muted" />
          <SaveButton
            entry={entry}
            variant="accent"
            contextSentence={markSentence(selection.text, match.startIndex, match.endIndex)}
          />
        </Row>
        <Row>
          <Row isFlexible wraps gap="lg">
            <Button
              variant="link"
              isCompact
              label={t('lookup.openEntry')}
              onPress={() => navigation.push('Entry', { entryId: entry.id, tags })}
            />
            {matches.length > 1 && (
              <Button
                variant="link"
                isCompact
                label={t('lookup.nextMatch', { number: matchIndex + 1, total: matches.length })}
                onPress={() => setMatchIndex((matchIndex + 1) % matches.length)}
              />
            )}
          </Row>
          {closeButton}
        </Row>
      </Column>
    </HeroCard>
  );
}

/** The entry of the tapped word, in the half of the screen that does not cover it. Renders nothing before a tap. */
export function WordLookupCard({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const { height } = useWindowDimensions();
  const { selection, matches, selectWord } = useWordLookup();
  const closeCard = useCallback(() => selectWord(null), [selectWord]);
  if (!selection || !matches) return null;
  return (
    <View
      style={[
        styles.container,
        selection.pageY > height * MAX_TAP_FRACTION_ABOVE_CARD ? styles.top : { bottom: bottomInset + SPACING.sm },
      ]}
    >
      <MatchCard
        key={`${selection.textId}:${selection.startIndex}`}
        selection={selection}
        matches={matches}
        onClose={closeCard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN },
  top: { top: 0 },
});
