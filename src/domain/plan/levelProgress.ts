import { sortBy } from 'es-toolkit';
import { EXAM_FORMATS, type ObjectiveTestName } from '../exams/formats';
import type { ExamSummary } from '../exams/types';
import { estimateReadingMinutes, type GrammarSummary, type ReadingSummary } from '../lessons';
import type { Level } from '../levels';
import { getOralTaskFormat, type OralCardSummary } from '../speaking/oralTasks';
import type { LessonStep, PlannerInput } from './types';

const GRAMMAR_LESSON_MINUTES = 6;
const READING_QUESTION_MINUTES = 2;

/** A level's content, and how much of it the learner has done. */
export interface LevelProgress {
  level: Level;
  wordCount: number;
  learnedWordCount: number;
  grammarItems: GrammarSummary[];
  readings: ReadingSummary[];
  oralCards: OralCardSummary[];
  exams: ExamSummary[];
  completedLessonIds: ReadonlySet<string>;
}

export function countCompleted(lessons: { id: string }[], completedLessonIds: ReadonlySet<string>): number {
  return lessons.filter(lesson => completedLessonIds.has(lesson.id)).length;
}

export function findNextLessons({
  level,
  grammarItems,
  readings,
  oralCards,
  exams,
  completedLessonIds,
}: LevelProgress): PlannerInput['nextLessons'] {
  const isUncompleted = (lesson: { id: string }): boolean => !completedLessonIds.has(lesson.id);
  // Tasks come from the last exam first, so that the first ones stay unseen for a timed attempt.
  const practiceExams = [...exams].reverse();

  function findNextTask(test: ObjectiveTestName): LessonStep | undefined {
    const minutes = Math.ceil(EXAM_FORMATS[level].minutes[test] / EXAM_FORMATS[level][test].length);
    return practiceExams.flatMap(exam =>
      exam.tasks
        .filter(task => task.test === test && isUncompleted(task))
        .map((task): LessonStep => ({ kind: 'examTask', lessonId: task.id, examId: exam.id, task, minutes })),
    )[0];
  }

  function findNextWritingTask(): LessonStep | undefined {
    return practiceExams.flatMap(({ id: examId, writing }) => {
      const minutes = Math.ceil(EXAM_FORMATS[level].minutes.writing / writing.length);
      return writing
        .filter(isUncompleted)
        .map(({ id, taskNumber }): LessonStep => ({ kind: 'writing', lessonId: id, examId, taskNumber, minutes }));
    })[0];
  }

  const countCompletedOfTask = ({ taskNumber }: OralCardSummary): number =>
    countCompleted(
      oralCards.filter(card => card.taskNumber === taskNumber),
      completedLessonIds,
    );
  const grammarItem = grammarItems.find(isUncompleted);
  const reading = readings.find(isUncompleted);
  const [oralCard] = sortBy(oralCards.filter(isUncompleted), [countCompletedOfTask]);
  return {
    grammar: grammarItem && { kind: 'grammar', lessonId: grammarItem.id, minutes: GRAMMAR_LESSON_MINUTES },
    reading: reading && {
      kind: 'reading',
      lessonId: reading.id,
      minutes: estimateReadingMinutes(reading) + READING_QUESTION_MINUTES,
    },
    speaking: oralCard && { kind: 'speaking', lessonId: oralCard.id, minutes: getOralTaskFormat(oralCard).maxMinutes },
    readingTask: findNextTask('reading'),
    writing: findNextWritingTask(),
    listeningTask: findNextTask('listening'),
  };
}
