import {
  createAnswerEvent,
  createLessonCompletedEvent,
  type AttemptEventData,
  type NewStudyEvent,
} from '../study/events';
import { isAnswered, type ExamAttempt, type Writing } from './attempt';
import type { ObjectiveTestName } from './formats';
import { countCorrectItems } from './scoring';
import { hasExclusiveOptions, listExamQuestions } from './taskQuestions';
import type { ExamTask, MockExam } from './types';

export const EMPTY_WRITING: Writing = { promptIndex: 0, text: '' };

export function createAttemptEvents(attempt: ExamAttempt, ...eventData: AttemptEventData[]): NewStudyEvent[] {
  return eventData.map(data => ({ subjectId: attempt.id, data }));
}

/** In a matching task, choosing an option takes it away from the item that had it. */
export function createSelectionEvents(
  attempt: ExamAttempt,
  task: ExamTask,
  itemId: string,
  optionIndex: number,
): NewStudyEvent[] {
  const displacedItems = task.items.filter(
    item => hasExclusiveOptions(task) && item.id !== itemId && attempt.answers[item.id] === optionIndex,
  );
  return createAttemptEvents(
    attempt,
    ...displacedItems.map((item): AttemptEventData => ({ type: 'itemAnswered', itemId: item.id, optionIndex: null })),
    { type: 'itemAnswered', itemId, optionIndex },
  );
}

/** A blank item scores nothing, but only an answered one can enter the mistake notebook. */
export function createObjectiveSubmissionEvents(
  attempt: ExamAttempt,
  exam: MockExam,
  test: ObjectiveTestName,
): NewStudyEvent[] {
  const answerEvents = listExamQuestions(exam).flatMap(question => {
    const optionIndex = attempt.answers[question.exercise.id];
    return question.task.test === test && typeof optionIndex === 'number'
      ? createAnswerEvent(question, optionIndex)
      : [];
  });
  const completedTasks = exam[test].filter(task => task.items.every(item => isAnswered(attempt, item.id)));
  return [
    ...createAttemptEvents(attempt, {
      type: 'testSubmitted',
      test,
      correctCount: countCorrectItems(exam[test], attempt.answers),
    }),
    ...answerEvents,
    ...completedTasks.map(task => createLessonCompletedEvent('examTask', { id: task.id, level: exam.level })),
  ];
}

/** A blank text needs no rater: it gets band 0 at once. */
export function createWritingSubmissionEvents(
  attempt: ExamAttempt,
  exam: MockExam,
  drafts: ExamAttempt['writings'],
): NewStudyEvent[] {
  const isBlank = (taskId: string): boolean => !drafts[taskId]?.text.trim();
  const taskEvents = exam.writing.flatMap(({ id: taskId, taskNumber }): AttemptEventData[] => {
    const savedEvent: AttemptEventData = { type: 'writingSaved', taskId, ...(drafts[taskId] ?? EMPTY_WRITING) };
    return isBlank(taskId)
      ? [savedEvent, { type: 'taskRated', test: 'writing', taskNumber, rating: { bands: {} } }]
      : [savedEvent];
  });
  const completedTasks = exam.writing.filter(task => !isBlank(task.id));
  return [
    ...createAttemptEvents(attempt, ...taskEvents, { type: 'testSubmitted', test: 'writing' }),
    ...completedTasks.map(task => createLessonCompletedEvent('writing', { id: task.id, level: exam.level })),
  ];
}
