import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { isEntrySaved, listSavedEntryIds } from '../../database/user/wordBook';
import type { EntrySummary } from '../../domain/lexicon';
import { createWordSavedEvent } from '../../domain/study/events';
import { useAppMutation } from '../app/useAppMutation';
import { useUserDataQuery } from './useLocalQueries';

export function useSavedEntryIds(): ReadonlySet<string> {
  return useUserDataQuery(['savedEntryIds'], ({ userDatabase }) => listSavedEntryIds(userDatabase)).data ?? new Set();
}

export function useSaveEntry(
  entry: EntrySummary,
  contextSentence?: string,
): { isSaved: boolean; saveEntry: () => void } {
  const { t } = useTranslation();
  const { services, studyLog, userDatabase } = useRuntime();
  const showToast = useShowToast();
  const { mutate } = useAppMutation({
    mutationFn: async () => {
      if (await isEntrySaved(userDatabase, entry.id))
        return showToast({ kind: 'info', text: t('wordBook.alreadySaved') });
      await studyLog.appendEvents([createWordSavedEvent(entry, contextSentence)]);
      services.device.playHaptic('success');
      showToast({ text: t('wordBook.savedWord', { word: entry.lemma }) });
    },
  });
  return { isSaved: useSavedEntryIds().has(entry.id), saveEntry: () => mutate() };
}
