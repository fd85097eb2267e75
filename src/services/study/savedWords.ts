import { listEntries } from '../../database/content/entries';
import type { ContentSource, LocalSources } from '../../database/types';
import { listDueItems } from '../../database/user/wordBook';
import type { Entry } from '../../domain/lexicon';
import { joinSavedWords, type SavedWord } from '../../domain/study/savedWords';
import type { WordBookItem } from '../../domain/study/wordState';
import type { StudyDay } from '../../domain/studyDay';

const MAX_SESSION_CARD_COUNT = 150;

export type Flashcard = SavedWord<Entry>;

export async function loadSavedWords(content: ContentSource, items: WordBookItem[]): Promise<SavedWord<Entry>[]> {
  const entryIds = items.map(item => item.entryId);
  return joinSavedWords(items, await listEntries(content, entryIds));
}

export async function loadDueCards(
  { content, userDatabase }: LocalSources,
  today: StudyDay,
  cardCount: number,
): Promise<Flashcard[]> {
  return loadSavedWords(content, await listDueItems(userDatabase, today, Math.min(cardCount, MAX_SESSION_CARD_COUNT)));
}
