import { listEntries } from '../../database/content/entries';
import type { LocalSources } from '../../database/types';
import { listDueItems } from '../../database/user/wordBook';
import type { Entry } from '../../domain/lexicon';
import { joinSavedWords, type SavedWord } from '../../domain/study/savedWords';
import type { StudyDay } from '../../domain/studyDay';

const MAX_SESSION_CARD_COUNT = 150;

export type Flashcard = SavedWord<Entry>;

export async function loadDueCards(
  { content, userDatabase }: LocalSources,
  today: StudyDay,
  cardCount: number,
): Promise<Flashcard[]> {
  const items = await listDueItems(userDatabase, today, Math.min(cardCount, MAX_SESSION_CARD_COUNT));
  return joinSavedWords(
    items,
    await listEntries(
      content,
      items.map(item => item.entryId),
    ),
  );
}
