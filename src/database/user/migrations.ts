/**
 * The statements of each schema version, in order. A released migration is never edited: append another.
 * Every table but study_event, ai_session, pending_report and local_value is a projection of study_event.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE study_event (
      local_sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      server_sequence INTEGER,
      subject_id TEXT NOT NULL,
      type TEXT NOT NULL,
      occurred_at INTEGER NOT NULL,
      study_day TEXT NOT NULL,
      is_correct INTEGER,
      undone_event_id TEXT,
      data TEXT NOT NULL
    )`,
    'CREATE INDEX study_event_by_subject ON study_event (subject_id)',
    'CREATE INDEX study_event_by_day ON study_event (study_day, type)',
    'CREATE INDEX study_event_by_server_sequence ON study_event (server_sequence)',
    'CREATE INDEX study_event_undone ON study_event (undone_event_id) WHERE undone_event_id IS NOT NULL',
    `CREATE TABLE word_book_item (
      entry_id TEXT PRIMARY KEY,
      id TEXT NOT NULL,
      level TEXT,
      topic TEXT NOT NULL,
      added_at INTEGER NOT NULL,
      context_sentence TEXT,
      ease REAL NOT NULL,
      interval_days INTEGER NOT NULL,
      due_at INTEGER NOT NULL,
      reps INTEGER NOT NULL,
      lapses INTEGER NOT NULL
    )`,
    'CREATE INDEX word_book_item_by_due_at ON word_book_item (due_at)',
    'CREATE INDEX word_book_item_by_level ON word_book_item (level, topic)',
    'CREATE TABLE known_word (entry_id TEXT PRIMARY KEY, level TEXT, topic TEXT NOT NULL)',
    'CREATE INDEX known_word_by_level ON known_word (level, topic)',
    'CREATE TABLE completed_lesson (lesson_id TEXT PRIMARY KEY, kind TEXT NOT NULL, level TEXT NOT NULL)',
    'CREATE TABLE mistake (question_id TEXT PRIMARY KEY, missed_at INTEGER NOT NULL, json TEXT NOT NULL)',
    'CREATE TABLE exam_attempt (id TEXT PRIMARY KEY, level TEXT NOT NULL, started_at INTEGER NOT NULL, json TEXT NOT NULL)',
    `CREATE TABLE ai_session (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      subject_id TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      json TEXT NOT NULL
    )`,
    'CREATE INDEX ai_session_by_subject ON ai_session (kind, subject_id)',
    'CREATE TABLE pending_report (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE local_value (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
  ],
];
