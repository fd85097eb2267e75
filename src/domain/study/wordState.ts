import { applyRating, createSchedule, type CardSchedule } from '../flashcards/scheduling';
import type { Level } from '../levels';
import type { Topic } from '../lexicon';
import type { StudyEvent } from './events';

interface WordCategory {
  level: Level | null;
  topic: Topic;
}

export interface WordBookItem extends CardSchedule, WordCategory {
  /** The id of the event that saved the word. */
  id: string;
  entryId: string;
  addedAt: number;
  /** The sentence that the word was saved from, with the word marked. */
  contextSentence: string | null;
}

export interface WordState {
  item: WordBookItem | null;
  /** Set if the learner chose "I know this". */
  knownWord: WordCategory | null;
}

function applyEvent(state: WordState, { id, subjectId, occurredAt, data }: StudyEvent): WordState {
  const { item } = state;
  switch (data.type) {
    case 'wordSaved': {
      const { level, topic, contextSentence = null } = data;
      const newItem = {
        id,
        entryId: subjectId,
        level,
        topic,
        addedAt: occurredAt,
        contextSentence,
        ...createSchedule(occurredAt),
      };
      return { item: item ?? newItem, knownWord: null };
    }
    case 'wordMarkedKnown':
      return item ? state : { item, knownWord: { level: data.level, topic: data.topic } };
    case 'wordRated':
      return { ...state, item: item && { ...item, ...applyRating(item, data.rating, occurredAt) } };
    case 'wordDeleted':
      return { ...state, item: null };
    default:
      return state;
  }
}

/** Computes one word's state from its events in log order. */
export function computeWordState(events: StudyEvent[]): WordState {
  const undoneEventIds = events.flatMap(({ data }) => (data.type === 'wordEventUndone' ? data.undoneEventId : []));
  return events.filter(event => !undoneEventIds.includes(event.id)).reduce(applyEvent, { item: null, knownWord: null });
}
