import { parseMarkup } from '../../../src/domain/markup';
import type { Sources } from '../loadSources';
import type { SourceLocation } from '../sources/sourceError';

export interface SourceText {
  text: string;
  location: SourceLocation;
}

/** Keys whose values are identifiers, translations, respellings or deliberately incorrect. */
const SKIPPED_KEYS = [
  'answerKey',
  'category',
  'grammarId',
  'id',
  'image',
  'incorrect',
  'key',
  'level',
  'location',
  'oralCardIds',
  'pictures',
  'sceneId',
  'spoken',
  'topic',
  'translation',
  'type',
  'voice',
  'zh',
];

// Web and e-mail addresses, IPA between slashes, and fragments such as "-ar" or "tuv-".
const NON_WORD_PATTERN =
  /\S+@\S+|www\.\S+|(?<![\p{L}])\/[^\s/]+\/|(?<!\p{Script=Latin})-\p{Script=Latin}+|\p{Script=Latin}+-(?!\p{Script=Latin})/gu;

function collectStrings(value: unknown, skippedKeys: string[]): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    skippedKeys.includes(key) ? [] : collectStrings(child, skippedKeys),
  );
}

function removeNonWords(markup: string): string {
  return parseMarkup(markup)
    .map(segment => (segment.style === 'incorrect' || segment.style === 'literal' ? '_' : segment.text))
    .join('')
    .replace(NON_WORD_PATTERN, '_');
}

function listRecordTexts(records: { location: SourceLocation }[], skippedKeys = SKIPPED_KEYS): SourceText[] {
  return records.flatMap(record =>
    collectStrings(record, skippedKeys).map(markup => ({ text: removeNonWords(markup), location: record.location })),
  );
}

/** Returns every shipped text that can contain Spanish words, Chinese explanations included. */
export function listSpanishTexts({ lexicon, grammarItems, readings, scenes, oralCards, exams }: Sources): SourceText[] {
  return [
    ...lexicon.map(({ exampleEs, location }) => ({ text: exampleEs, location })),
    // The distractors of a grammar exercise can be malformed words.
    ...listRecordTexts(grammarItems, [...SKIPPED_KEYS, 'distractors']),
    ...listRecordTexts([...readings, ...scenes, ...oralCards, ...exams]),
  ];
}
