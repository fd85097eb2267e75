import sql, { type Sql } from 'sql-template-tag';
import { computeAttempt } from '../../domain/exams/attempt';
import type { StudyEvent, StudyEventData } from '../../domain/study/events';
import { computeMistake } from '../../domain/study/mistakes';
import { computeWordState } from '../../domain/study/wordState';

/** Returns the statements that replace one subject's rows with the state computed from all of its events. */
type Projection = (subjectId: string, events: StudyEvent[]) => Sql[];

const projectWord: Projection = (entryId, events) => {
  const { item, knownWord } = computeWordState(events);
  return [
    item
      ? sql`INSERT OR REPLACE INTO word_book_item
          (entry_id, id, level, topic, added_at, context_sentence, ease, interval_days, due_at, reps, lapses)
          VALUES (${entryId}, ${item.id}, ${item.level}, ${item.topic}, ${item.addedAt}, ${item.contextSentence},
            ${item.ease}, ${item.intervalDays}, ${item.dueAt}, ${item.reps}, ${item.lapses})`
      : sql`DELETE FROM word_book_item WHERE entry_id = ${entryId}`,
    knownWord
      ? sql`INSERT OR REPLACE INTO known_word (entry_id, level, topic)
          VALUES (${entryId}, ${knownWord.level}, ${knownWord.topic})`
      : sql`DELETE FROM known_word WHERE entry_id = ${entryId}`,
  ];
};

const projectLesson: Projection = (lessonId, events) =>
  events.flatMap(({ data }) =>
    data.type === 'lessonCompleted'
      ? sql`INSERT OR IGNORE INTO completed_lesson (lesson_id, kind, level)
          VALUES (${lessonId}, ${data.kind}, ${data.level})`
      : [],
  );

const projectMistake: Projection = (questionId, events) => {
  const mistake = computeMistake(events);
  return [
    mistake
      ? sql`INSERT OR REPLACE INTO mistake (question_id, missed_at, json)
          VALUES (${questionId}, ${mistake.missedAt}, ${JSON.stringify(mistake)})`
      : sql`DELETE FROM mistake WHERE question_id = ${questionId}`,
  ];
};

const projectAttempt: Projection = (attemptId, events) => {
  const attempt = computeAttempt(events);
  return [
    attempt
      ? sql`INSERT OR REPLACE INTO exam_attempt (id, level, started_at, json)
          VALUES (${attemptId}, ${attempt.level}, ${attempt.startedAt}, ${JSON.stringify(attempt)})`
      : sql`DELETE FROM exam_attempt WHERE id = ${attemptId}`,
  ];
};

// An event synced from a newer release can have a type that is not listed. It is stored and has no effect.
const PROJECTIONS: Partial<Record<string, Projection>> = {
  wordSaved: projectWord,
  wordMarkedKnown: projectWord,
  wordRated: projectWord,
  wordDeleted: projectWord,
  wordEventUndone: projectWord,
  lessonCompleted: projectLesson,
  questionAnswered: projectMistake,
  attemptStarted: projectAttempt,
  itemAnswered: projectAttempt,
  itemFlagged: projectAttempt,
  writingSaved: projectAttempt,
  testSubmitted: projectAttempt,
  taskRated: projectAttempt,
  attemptDiscarded: projectAttempt,
} satisfies Record<StudyEventData['type'], Projection>;

export function buildProjectionStatements(subjectId: string, events: StudyEvent[]): Sql[] {
  const project = events.map(event => PROJECTIONS[event.data.type]).find(Boolean);
  return project?.(subjectId, events) ?? [];
}
