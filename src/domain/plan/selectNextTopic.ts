import { countBy, minBy } from 'es-toolkit';

import { TOPICS, type Topic } from '../lexicon';

/** Returns the topic with the smallest share of learned words. A tie goes to the first of TOPICS. */
export function selectNextTopic(
  words: { id: string; topic: Topic }[],
  learnedEntryIds: ReadonlySet<string>,
): Topic | undefined {
  const countByTopic = (source: typeof words): Partial<Record<Topic, number>> => countBy(source, word => word.topic);
  const totalCounts = countByTopic(words);
  const learnedCounts = countByTopic(words.filter(word => learnedEntryIds.has(word.id)));
  return minBy(
    TOPICS.filter(topic => totalCounts[topic]),
    topic => (learnedCounts[topic] ?? 0) / (totalCounts[topic] ?? 1),
  );
}
