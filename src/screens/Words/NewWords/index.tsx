import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/atoms';
import { EmptyState, HeroCard } from '../../../components/molecules';
import { MeaningCard, WordDisplay } from '../../../components/organisms';
import { ExerciseRunner, GatedScreen, Screen, SessionScreen } from '../../../components/templates';
import { createWordQuestion } from '../../../domain/exercises/wordQuestions';
import type { Entry } from '../../../domain/lexicon';
import { createWordSavedEvent } from '../../../domain/study/events';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { useNewWordsQuery, type NewWords } from './hooks/useNewWordsQuery';

function NewWordSession({
  words: { candidates, distractors },
  wordCount,
}: {
  words: NewWords;
  wordCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appendEvents = useAppendEvents();
  const [candidateIndex, setCandidateIndex] = useState(0);
  const [seenEntries, setSeenEntries] = useState<Entry[]>([]);
  const entry = seenEntries.length < wordCount ? candidates[candidateIndex] : undefined;

  if (entry) {
    const showNextWord = (): void => setCandidateIndex(candidateIndex + 1);
    const markKnown = (): void =>
      appendEvents.mutate(
        [{ subjectId: entry.id, data: { type: 'wordMarkedKnown', level: entry.level, topic: entry.topic } }],
        { onSuccess: showNextWord },
      );
    const keepWord = (): void => {
      setSeenEntries([...seenEntries, entry]);
      showNextWord();
    };
    const footer = (
      <Row align="stretch">
        <Button isFlexible variant="muted" label={t('newWords.alreadyKnow')} onPress={markKnown} />
        <Button isFlexible label={t('newWords.next')} onPress={keepWord} />
      </Row>
    );
    return (
      <SessionScreen key={entry.id} completedCount={seenEntries.length} totalCount={wordCount} footer={footer}>
        <HeroCard>
          <WordDisplay entry={entry} autoPlays />
        </HeroCard>
        <MeaningCard entry={entry} />
      </SessionScreen>
    );
  }

  if (seenEntries.length === 0) {
    return (
      <Screen backIcon="close">
        <EmptyState
          icon="check"
          title={t('newWords.emptyTitle')}
          message={t('newWords.emptyMessage')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <ExerciseRunner
      questions={seenEntries.map(seenEntry => createWordQuestion(seenEntry, distractors))}
      passEvents={seenEntries.map(seenEntry => createWordSavedEvent(seenEntry))}
      summaryMessage={t('newWords.added', { count: seenEntries.length })}
    />
  );
}

export function NewWordsScreen({ route }: ScreenProps<'NewWords'>): ReactElement {
  const { level, topic, wordCount } = route.params;
  return (
    <GatedScreen query={useNewWordsQuery(level, topic)}>
      {words => <NewWordSession words={words} wordCount={wordCount} />}
    </GatedScreen>
  );
}
