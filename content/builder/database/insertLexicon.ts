import { sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Database } from 'sql.js';
import { normalizeEnglishSense } from '../../../src/domain/lookup/meanings';
import { TOPICS } from '../../../src/domain/lexicon';
import { createSearchKey } from '../../../src/domain/spanish/text';
import type { ConvertText } from '../chinese/createSimplifiedConverter';
import type { FormIndex } from '../lexicon/formIndex';
import { markHeadword } from '../lexicon/markHeadword';
import { getDefiniteArticle, listNominalForms } from '../lexicon/nominalForms';
import type { LexiconRow } from '../lexicon/schema';
import { transcribeIpa } from '../lexicon/transcribeIpa';
import { getVerbInflection } from '../lexicon/verbForms';
import { insertRows } from './insertRows';

export function insertLexicon(
  database: Database,
  rows: LexiconRow[],
  formIndex: FormIndex,
  convertToSimplified: ConvertText,
): void {
  const entries = sortBy(rows, [row => TOPICS.indexOf(row.topic), 'frequencyRank']).map((row, index) => ({
    id: row.id,
    lemma: row.lemma,
    search_key: createSearchKey(row.lemma.toLowerCase()),
    pos: row.pos,
    gender: row.gender,
    article: getDefiniteArticle(row),
    level: row.level,
    topic: row.topic,
    frequency_rank: row.frequencyRank,
    list_position: index + 1,
    ipa: transcribeIpa(row.attributes.spoken ?? row.lemma, row.pos === 'adv'),
    meaning_hant: row.meaningZh,
    meaning_hans: convertToSimplified(row.meaningZh),
    meaning_en: row.meaningEn,
    meaning_ja: row.meaningJa,
    example_es: markHeadword(row, formIndex),
    example_hant: row.exampleZh,
    example_hans: convertToSimplified(row.exampleZh),
    verb_inflection: JSON.stringify(row.pos === 'verb' ? getVerbInflection(row) : null),
    nominal_forms: JSON.stringify(row.pos === 'verb' ? [] : listNominalForms(row)),
  }));
  const forms = [...formIndex.formsBySearchKey].flatMap(([searchKey, indexedForms]) =>
    uniqBy(
      indexedForms.map(({ form, tag, entry }) => ({ search_key: searchKey, form, entry_id: entry.id, tag })),
      row => `${row.form} ${row.entry_id} ${row.tag}`,
    ),
  );
  const englishSenses = rows.flatMap(row => {
    const senses = row.meaningEn
      .replace(/\(.*?\)/g, '')
      .split(/[;,]/)
      .map(normalizeEnglishSense);
    return uniq(senses).map(sense => ({ sense, entry_id: row.id }));
  });

  const meanings = entries.map(entry => ({
    frequency_rank: entry.frequency_rank,
    entry_id: entry.id,
    meanings: uniq(
      [entry.meaning_hant, entry.meaning_hans, entry.meaning_ja].flatMap(meaning => meaning.toLowerCase().split('；')),
    ).join(';'),
  }));

  insertRows(database, 'dict_entry', entries);
  insertRows(database, 'meaning_index', meanings);
  insertRows(database, 'form_index', forms);
  insertRows(database, 'english_index', englishSenses);
  database.run(`INSERT INTO vocabulary_count
    SELECT level, topic, pos, COUNT(*) FROM dict_entry WHERE level IS NOT NULL GROUP BY level, topic, pos`);
}
