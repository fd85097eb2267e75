import { raw, type Sql } from 'sql-template-tag';
import type { UiLanguage } from '../../domain/languages';
import type { Entry } from '../../domain/lexicon';

const MEANING_COLUMNS: Record<UiLanguage, string> = {
  'zh-Hant': 'meaning_hant',
  'zh-Hans': 'meaning_hans',
  en: 'meaning_en',
  ja: 'meaning_ja',
};

export type EntryRow = Omit<Entry, 'verbInflection' | 'nominalForms'> & {
  verbInflection: string;
  nominalForms: string;
};

/** Explanations exist only in Chinese. The Japanese and English interfaces show the Traditional text. */
export function getChineseColumn(columnPrefix: 'summary' | 'body' | 'example', language: UiLanguage): Sql {
  return raw(`${columnPrefix}_${language === 'zh-Hans' ? 'hans' : 'hant'}`);
}

export function getMeaningColumn(language: UiLanguage): Sql {
  return raw(MEANING_COLUMNS[language]);
}

/** The dict_entry columns of an EntrySummary. */
export function getSummaryColumns(language: UiLanguage): Sql {
  return raw(
    `id, lemma, pos, gender, article, level, topic, frequency_rank AS frequencyRank, ${MEANING_COLUMNS[language]} AS meaning`,
  );
}

/** The dict_entry columns of an EntryRow. */
export function getEntryColumns(language: UiLanguage): Sql {
  return raw(`${getSummaryColumns(language).sql}, ipa, example_es AS exampleEs,
    ${getChineseColumn('example', language).sql} AS exampleZh,
    verb_inflection AS verbInflection, nominal_forms AS nominalForms`);
}

export function parseEntryRow(row: EntryRow): Entry {
  return {
    ...row,
    verbInflection: JSON.parse(row.verbInflection) as Entry['verbInflection'],
    nominalForms: JSON.parse(row.nominalForms) as Entry['nominalForms'],
  };
}
