import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../../context/RuntimeContext';
import type { ReviewRating } from '../../../../domain/flashcards/scheduling';
import { replayPracticeQueue, type PracticeQueue } from '../../../../domain/practiceQueue';
import { createUndoEvents, type NewStudyEvent } from '../../../../domain/study/events';
import { useToday } from '../../../../hooks/app/useToday';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import { useSnapshotQuery } from '../../../../hooks/data/useLocalQueries';
import { loadDueCards, type Flashcard } from '../../../../services/study/savedWords';

interface Outcome {
  rating: ReviewRating;
  undoEvents: NewStudyEvent[];
}

export interface FlashcardSession extends PracticeQueue<Flashcard, Outcome> {
  rateCard: (rating: ReviewRating) => void;
  undoRating: () => void;
}

export function useDueCardsQuery(cardCount: number): UseQueryResult<Flashcard[]> {
  const today = useToday();
  return useSnapshotQuery(['dueCards'], sources => loadDueCards(sources, today, cardCount));
}

export function useFlashcardSession(cards: Flashcard[]): FlashcardSession {
  const { device } = useServices();
  const appendEvents = useAppendEvents();
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const queue = replayPracticeQueue(cards, outcomes, outcome => outcome.rating !== 'again');

  function rateCard(rating: ReviewRating): void {
    if (!queue.currentItem || appendEvents.isPending) return;
    device.playHaptic('selection');
    // The repetition of a forgotten card does not change its schedule a second time.
    if (queue.isRepetition) return setOutcomes([...outcomes, { rating, undoEvents: [] }]);
    const subjectId = queue.currentItem.entryId;
    appendEvents.mutate([{ subjectId, data: { type: 'wordRated', rating } }], {
      onSuccess: eventIds => setOutcomes([...outcomes, { rating, undoEvents: createUndoEvents(subjectId, eventIds) }]),
    });
  }

  function undoRating(): void {
    if (appendEvents.isPending) return;
    appendEvents.mutate(outcomes.at(-1)?.undoEvents ?? [], { onSuccess: () => setOutcomes(outcomes.slice(0, -1)) });
  }

  return { ...queue, rateCard, undoRating };
}
