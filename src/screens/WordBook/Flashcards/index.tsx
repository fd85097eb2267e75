import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms';
import { EmptyState, EntryRow, ListCard, SectionHeader, StatCard } from '../../../components/molecules';
import { QueryScreen, Screen, SummaryScreen } from '../../../components/templates';
import { REVIEW_RATINGS } from '../../../domain/flashcards/scheduling';
import type { ScreenProps } from '../../../navigation/types';
import type { Flashcard } from '../../../services/study/savedWords';
import { CardStep } from './components/CardStep';
import { useDueCardsQuery, useFlashcardSession } from './hooks/useFlashcardSession';

function Flashcards({ cards }: { cards: Flashcard[] }): ReactElement {
  const { t } = useTranslation();
  const session = useFlashcardSession(cards);
  if (session.currentItem) return <CardStep key={session.steps.length} card={session.currentItem} session={session} />;
  if (cards.length === 0)
    return (
      <Screen backIcon="close">
        <EmptyState icon="check" title={t('wordBook.nothingDue')} message={t('flashcards.comeBack')} />
      </Screen>
    );

  const firstRatings = session.steps.filter(step => !step.isRepetition);
  const forgottenSteps = firstRatings.filter(step => step.outcome.rating === 'again');
  const rememberedShare = 1 - forgottenSteps.length / cards.length;
  return (
    <SummaryScreen
      title={t('flashcards.summaryTitle', { count: cards.length })}
      message={t('flashcards.comeBack')}
      ringText={`${Math.round(rememberedShare * 100)}%`}
      ringFraction={rememberedShare}
    >
      <StatCard
        stats={REVIEW_RATINGS.map(rating => ({
          value: firstRatings.filter(step => step.outcome.rating === rating).length,
          label: t(`flashcards.ratings.${rating}`),
        }))}
      />
      {forgottenSteps.length > 0 && (
        <>
          <SectionHeader title={t('flashcards.forgotten')} />
          <ListCard>
            {forgottenSteps.map(({ item }) => (
              <EntryRow key={item.id} entry={item.entry} />
            ))}
          </ListCard>
        </>
      )}
      <Button variant="plain" isCompact icon="undo" label={t('flashcards.undo')} onPress={session.undoRating} />
    </SummaryScreen>
  );
}

export function FlashcardsScreen({ route }: ScreenProps<'Flashcards'>): ReactElement {
  return (
    <QueryScreen query={useDueCardsQuery(route.params.cardCount)}>{cards => <Flashcards cards={cards} />}</QueryScreen>
  );
}
