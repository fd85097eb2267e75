import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { listSummaries } from '../src/database/content/documents';
import { listEntrySummaries } from '../src/database/content/entries';
import { listEntryIdsByFrequency } from '../src/database/content/vocabulary';
import type { SqlDatabase } from '../src/database/types';
import { migrateUserDatabase } from '../src/database/user/migrateUserDatabase';
import { getAttempt } from '../src/database/user/progress';
import { listDueItems } from '../src/database/user/wordBook';
import { createObjectiveSubmissionEvents } from '../src/domain/exams/attemptEvents';
import { OBJECTIVE_TESTS, TESTS } from '../src/domain/exams/formats';
import { RATED_TESTS, RATING_SCALES } from '../src/domain/exams/ratingScales';
import { listExamQuestions } from '../src/domain/exams/taskQuestions';
import {
  createLessonCompletedEvent,
  createWordSavedEvent,
  type AttemptEventData,
  type NewStudyEvent,
} from '../src/domain/study/events';
import { getStudyDay } from '../src/domain/studyDay';
import { StudyLog } from '../src/services/study/studyLog';
import { getContent, readDocument } from './content';

const RATING_CYCLE = ['good', 'good', 'hard', 'good', 'easy', 'good', 'good', 'again', 'good', 'good', 'hard'] as const;

async function takeExam(database: SqlDatabase, studyLog: StudyLog, examNumber: number) {
  const exam = await readDocument('mock_exam', `a1-exam-${examNumber}`);
  const subjectId = `attempt-${examNumber}`;
  const rating = {
    bands: { overall: 2, languageUse: examNumber > 1 ? 2 : 1, taskFulfilment: 2 },
    rater: 'self' as const,
  };
  const eventData: AttemptEventData[] = [
    { type: 'attemptStarted', examId: exam.id, examNumber, level: 'A1', tests: [...TESTS] },
    ...listExamQuestions(exam).map(({ exercise, task }, index): AttemptEventData => {
      const isCorrect = index % 10 < (task.test === 'reading' ? 4 + examNumber : 1 + examNumber);
      return {
        type: 'itemAnswered',
        itemId: exercise.id,
        optionIndex: (exercise.answerIndex + (isCorrect ? 0 : 1)) % exercise.options.length,
      };
    }),
    ...exam.writing.map((task): AttemptEventData => ({
      type: 'writingSaved',
      taskId: task.id,
      promptIndex: 0,
      text: 'Hola, Ana. Estoy en Madrid con mi familia. Yo gusto la ciudad. Un beso.',
    })),
    ...RATED_TESTS.flatMap((test): AttemptEventData[] => [
      { type: 'testSubmitted', test },
      ...RATING_SCALES.A1[test].taskWeights.map((_weight, index): AttemptEventData => ({
        type: 'taskRated',
        test,
        taskNumber: index + 1,
        rating,
      })),
    ]),
  ];
  await studyLog.appendEvents(eventData.map(data => ({ subjectId, data })));
  const attempt = await getAttempt(database, subjectId);
  await studyLog.appendEvents(OBJECTIVE_TESTS.flatMap(test => createObjectiveSubmissionEvents(attempt, exam, test)));
}

/** Fills an empty user database with the 80 days before now of an A1 learner who skips some days. */
export async function insertStudyHistory(database: SqlDatabase, now: number) {
  const content = await getContent();
  const nouns = await listEntryIdsByFrequency(content, { level: 'A1', pos: 'noun' });
  const entries = await listEntrySummaries(
    content,
    nouns.map(noun => noun.id),
  );
  const grammarItems = await listSummaries(content, 'grammar_item', 'A1');
  const readings = await listSummaries(content, 'reading_text', 'A1');
  await migrateUserDatabase(database);

  for (const daysAgo of range(80, 0, -1).filter(day => day <= 12 || (day * day) % 13 > 2)) {
    const time = now - daysAgo * millisecondsInDay;
    const studyLog = new StudyLog(database, { getTime: () => time });
    const dueItems = await listDueItems(database, getStudyDay(time), 100);
    await studyLog.appendEvents([
      ...dueItems.map(({ entryId }, index): NewStudyEvent => ({
        subjectId: entryId,
        data: { type: 'wordRated', rating: RATING_CYCLE[(index + daysAgo) % RATING_CYCLE.length]! },
      })),
      ...entries.splice(0, 2 + (daysAgo % 9)).map(entry => createWordSavedEvent(entry)),
      ...grammarItems.splice(0, daysAgo % 4 === 0 ? 1 : 0).map(lesson => createLessonCompletedEvent('grammar', lesson)),
      ...readings.splice(0, daysAgo % 6 === 1 ? 1 : 0).map(reading => createLessonCompletedEvent('reading', reading)),
    ]);
    const examIndex = [45, 20, 3].indexOf(daysAgo);
    if (examIndex !== -1) await takeExam(database, studyLog, examIndex + 1);
  }
}
