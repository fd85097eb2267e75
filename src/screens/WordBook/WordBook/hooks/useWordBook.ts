import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../../context/ToastContext';
import { listEntrySummaries } from '../../../../database/content/entries';
import { listWordBookItems } from '../../../../database/user/wordBook';
import type { EntrySummary } from '../../../../domain/lexicon';
import { createUndoEvents } from '../../../../domain/study/events';
import { joinSavedWords, type SavedWord } from '../../../../domain/study/savedWords';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import { useUserDataQuery } from '../../../../hooks/data/useLocalQueries';

export function useSavedWordsQuery(): UseQueryResult<SavedWord<EntrySummary>[]> {
  return useUserDataQuery(['savedWords'], async ({ content, userDatabase }) => {
    const items = await listWordBookItems(userDatabase);
    return joinSavedWords(
      items,
      await listEntrySummaries(
        content,
        items.map(item => item.entryId),
      ),
    );
  });
}

export function useDeleteWord(): (entry: EntrySummary) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const appendEvents = useAppendEvents();
  return ({ id: subjectId, lemma }) =>
    appendEvents.mutate([{ subjectId, data: { type: 'wordDeleted' } }], {
      onSuccess: eventIds =>
        showToast({
          kind: 'info',
          text: t('wordBook.deletedWord', { word: lemma }),
          action: {
            label: t('common.undo'),
            onPress: () => appendEvents.mutate(createUndoEvents(subjectId, eventIds)),
          },
        }),
    });
}
