-- The app reads this file with the phone's own SQLite, which is 3.9 on Android 7.
-- A change that an installed app cannot read needs a higher CONTENT_SCHEMA_VERSION.
-- Columns that end in _hant and _hans hold the same text or JSON in Traditional and Simplified Chinese.

CREATE TABLE metadata (
  schema_version INTEGER NOT NULL,
  content_version INTEGER NOT NULL
);

CREATE TABLE dict_entry (
  id TEXT PRIMARY KEY,
  lemma TEXT NOT NULL,
  search_key TEXT NOT NULL,
  pos TEXT NOT NULL,
  gender TEXT,
  article TEXT,
  level TEXT,
  topic TEXT NOT NULL,
  frequency_rank INTEGER NOT NULL,
  -- The order of the vocabulary lists: by topic, then by frequency.
  list_position INTEGER NOT NULL,
  ipa TEXT NOT NULL,
  meaning_hant TEXT NOT NULL,
  meaning_hans TEXT NOT NULL,
  meaning_en TEXT NOT NULL,
  meaning_ja TEXT NOT NULL,
  example_es TEXT NOT NULL,
  example_hant TEXT NOT NULL,
  example_hans TEXT NOT NULL,
  verb_inflection TEXT NOT NULL,
  nominal_forms TEXT NOT NULL
);
CREATE INDEX dict_entry_by_search_key ON dict_entry (search_key, frequency_rank);
CREATE INDEX dict_entry_by_level ON dict_entry (level, list_position, topic, pos);
CREATE INDEX dict_entry_by_frequency ON dict_entry (level, frequency_rank, topic, id);

CREATE TABLE form_index (
  search_key TEXT NOT NULL,
  form TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  tag TEXT NOT NULL,
  PRIMARY KEY (search_key, form, entry_id, tag)
) WITHOUT ROWID;

CREATE TABLE english_index (
  sense TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  PRIMARY KEY (sense, entry_id)
) WITHOUT ROWID;

-- The Chinese and Japanese meanings in lower case. A substring search scans this narrow table instead of dict_entry.
CREATE TABLE meaning_index (
  frequency_rank INTEGER NOT NULL,
  entry_id TEXT NOT NULL,
  meanings TEXT NOT NULL,
  PRIMARY KEY (frequency_rank, entry_id)
) WITHOUT ROWID;

CREATE TABLE vocabulary_count (
  level TEXT NOT NULL,
  topic TEXT NOT NULL,
  pos TEXT NOT NULL,
  entry_count INTEGER NOT NULL,
  PRIMARY KEY (level, topic, pos)
) WITHOUT ROWID;

-- The four document tables have the same columns: a JSON summary for lists and the whole JSON body.
CREATE TABLE grammar_item (
  id TEXT PRIMARY KEY, level TEXT NOT NULL, position INTEGER NOT NULL,
  summary_hant TEXT NOT NULL, summary_hans TEXT NOT NULL, body_hant TEXT NOT NULL, body_hans TEXT NOT NULL
);
CREATE TABLE reading_text (
  id TEXT PRIMARY KEY, level TEXT NOT NULL, position INTEGER NOT NULL,
  summary_hant TEXT NOT NULL, summary_hans TEXT NOT NULL, body_hant TEXT NOT NULL, body_hans TEXT NOT NULL
);
CREATE TABLE oral_card (
  id TEXT PRIMARY KEY, level TEXT NOT NULL, position INTEGER NOT NULL,
  summary_hant TEXT NOT NULL, summary_hans TEXT NOT NULL, body_hant TEXT NOT NULL, body_hans TEXT NOT NULL
);
CREATE TABLE mock_exam (
  id TEXT PRIMARY KEY, level TEXT NOT NULL, position INTEGER NOT NULL,
  summary_hant TEXT NOT NULL, summary_hans TEXT NOT NULL, body_hant TEXT NOT NULL, body_hans TEXT NOT NULL
);

-- The server asks the language model for a band on each of these criteria.
CREATE TABLE rating_criterion (
  level TEXT NOT NULL,
  test TEXT NOT NULL,
  criterion TEXT NOT NULL
);
