import type { UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { listEntries, listEntrySummaries } from '../../../../database/content/entries';
import { listEntryIdsByFrequency } from '../../../../database/content/vocabulary';
import { listLearnedEntryIds } from '../../../../database/user/wordBook';
import type { Level } from '../../../../domain/levels';
import type { Entry, EntrySummary, Topic } from '../../../../domain/lexicon';
import { selectNextTopic } from '../../../../domain/plan/selectNextTopic';
import { useSnapshotQuery } from '../../../../hooks/data/useLocalQueries';

/** More than a session needs, because each "I know this" brings in another word. */
const CANDIDATE_COUNT = 100;
const DISTRACTOR_POOL_SIZE = 150;

export interface NewWords {
  level: Level;
  candidates: Entry[];
  distractors: EntrySummary[];
}

/** Unlearned words by frequency. Without a topic, the least learned topic comes first. */
export function useNewWordsQuery(level: Level, topic: Topic | undefined): UseQueryResult<NewWords> {
  return useSnapshotQuery(['newWords'], async ({ content, userDatabase }) => {
    const learnedEntryIds = await listLearnedEntryIds(userDatabase);
    const words = await listEntryIdsByFrequency(content, { level });
    const unlearnedWords = words.filter(word => !learnedEntryIds.has(word.id) && (!topic || word.topic === topic));
    const firstTopic = topic ?? selectNextTopic(words, learnedEntryIds);
    const selectIds = (source: typeof words, count: number): string[] =>
      sortBy(source, [word => Number(word.topic !== firstTopic)])
        .slice(0, count)
        .map(word => word.id);
    return {
      level,
      candidates: await listEntries(content, selectIds(unlearnedWords, CANDIDATE_COUNT)),
      distractors: await listEntrySummaries(content, selectIds(words, DISTRACTOR_POOL_SIZE)),
    };
  });
}
