import { sortBy, uniqBy } from 'es-toolkit';
import type { EntrySummary } from '../lexicon';
import { shuffleWithSeed } from '../random';
import type { Question } from '../study/questions';
import { formatHeadword } from '../wordLists';

const DISTRACTOR_COUNT = 2;

function listSenses({ meaning }: EntrySummary): string[] {
  return meaning
    .replace(/[（(].*?[）)]/g, '')
    .split(/[；;、,，]/)
    .map(sense => sense.trim());
}

/** Asks for the Spanish word that has entry's meaning. A candidate that shares a sense with it is never a distractor. */
export function createWordQuestion(entry: EntrySummary & { exampleEs: string }, candidates: EntrySummary[]): Question {
  const senses = listSenses(entry);
  const unrelatedEntries = candidates.filter(candidate => !listSenses(candidate).some(sense => senses.includes(sense)));
  // A distractor of another part of speech could be ruled out without knowing the word.
  const distractors = sortBy(shuffleWithSeed(unrelatedEntries, entry.id), [({ pos }) => Number(pos !== entry.pos)]);
  const entries = uniqBy([entry, ...distractors], ({ lemma }) => lemma).slice(0, DISTRACTOR_COUNT + 1);
  const options = shuffleWithSeed(entries, entry.lemma);
  return {
    source: { kind: 'check' },
    exercise: {
      type: 'choice',
      id: `${entry.id}:meaning`,
      prompt: entry.meaning,
      options: options.map(option => ({ text: formatHeadword(option) })),
      answerIndex: options.indexOf(entry),
      explanation: entry.exampleEs,
    },
  };
}
