import { EXAM_IDS, readDocument } from '../../../test/content';
import { createEvents, createLog } from '../../../test/studyEvents';
import type { ChoiceExercise } from '../exercises/types';
import type { NewStudyEvent } from '../study/events';
import { computeAttempt } from './attempt';
import { createObjectiveSubmissionEvents, createSelectionEvents, createWritingSubmissionEvents } from './attemptEvents';
import { OBJECTIVE_TESTS, TESTS } from './formats';
import { calculateTestScores } from './scoring';
import { listExamQuestions } from './taskQuestions';

async function startAttempt(examId: string) {
  const exam = await readDocument('mock_exam', examId);
  const events = createEvents('attempt', {
    type: 'attemptStarted',
    examId,
    examNumber: 1,
    level: exam.level,
    tests: [...TESTS],
  });
  return {
    exam,
    getAttempt: () => computeAttempt(createLog(events))!,
    appendEvents: (newEvents: NewStudyEvent[]) => events.push(...newEvents),
  };
}

async function scoreAnswers(examId: string, selectOptionIndex?: (exercise: ChoiceExercise) => number) {
  const { exam, getAttempt, appendEvents } = await startAttempt(examId);
  for (const { task, exercise } of listExamQuestions(exam)) {
    if (selectOptionIndex)
      appendEvents(createSelectionEvents(getAttempt(), task, exercise.id, selectOptionIndex(exercise)));
  }
  for (const test of OBJECTIVE_TESTS) appendEvents(createObjectiveSubmissionEvents(getAttempt(), exam, test));
  return calculateTestScores(getAttempt());
}

describe.each(EXAM_IDS)('%s', examId => {
  it('scores full marks from its key', async () => {
    expect(await scoreAnswers(examId, ({ answerIndex }) => answerIndex)).toEqual({ reading: 25, listening: 25 });
  });

  it('scores zero when every answer is incorrect', async () => {
    expect(await scoreAnswers(examId, ({ answerIndex, options }) => (answerIndex + 1) % options.length)).toEqual({
      reading: 0,
      listening: 0,
    });
  });

  it('scores zero when every answer is blank', async () => {
    expect(await scoreAnswers(examId)).toEqual({ reading: 0, listening: 0 });
  });
});

it('moves an option of a matching task to the item that chose it last', async () => {
  const { exam, getAttempt, appendEvents } = await startAttempt('a1-exam-1');
  const matchingTask = exam.reading[1]!;

  for (const item of matchingTask.items.slice(0, 2))
    appendEvents(createSelectionEvents(getAttempt(), matchingTask, item.id, 4));

  expect(Object.values(getAttempt().answers)).toEqual([null, 4]);
});

it('scores blank writing tasks as zero without a rating', async () => {
  const { exam, getAttempt, appendEvents } = await startAttempt('a1-exam-1');

  appendEvents(createWritingSubmissionEvents(getAttempt(), exam, {}));

  expect(calculateTestScores(getAttempt()).writing).toBe(0);
});

it('leaves writing unscored until its text is rated', async () => {
  const { exam, getAttempt, appendEvents } = await startAttempt('a1-exam-1');

  appendEvents(
    createWritingSubmissionEvents(getAttempt(), exam, { 'a1-exam-1-w1': { promptIndex: 0, text: 'Hola.' } }),
  );

  expect(calculateTestScores(getAttempt()).writing).toBeUndefined();
});
