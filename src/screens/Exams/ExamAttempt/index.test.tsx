import { fireEvent, screen } from '@testing-library/react-native';

import { EXAM_IDS, readDocument } from '../../../../test/content';
import { advanceTime, pressButton, renderRoute } from '../../../../test/renderApp';
import { createEvents } from '../../../../test/studyEvents';
import { setLocalValue } from '../../../database/user/localValues';
import { OBJECTIVE_TESTS, TESTS, type TestName } from '../../../domain/exams/formats';

async function openAttempt(examId: string, ...tests: TestName[]) {
  const exam = await readDocument('mock_exam', examId);
  const events = createEvents('attempt', {
    type: 'attemptStarted',
    examId,
    examNumber: exam.examNumber,
    level: exam.level,
    tests,
  });
  const { userDatabase } = await renderRoute(
    'ExamAttempt',
    { attemptId: 'attempt' },
    { events, controls: { subscription: 'premium' } },
  );
  return { exam, userDatabase };
}

it.each(EXAM_IDS)('renders every task of %s', async examId => {
  const { exam } = await openAttempt(examId, ...TESTS);

  for (const test of OBJECTIVE_TESTS) {
    await pressButton('Start test');
    for (const task of exam[test]) {
      expect(screen.getAllByRole('radio')).toHaveLength(task.pool?.length ?? 3);
      for (const item of task.items) {
        expect(screen.getByText(item.prompt)).toBeOnTheScreen();
        fireEvent.press(screen.getByText(/^(Next|Finish)$/));
      }
    }
    await pressButton('Submit');
  }
  await pressButton('Start test');
  for (const task of exam.writing) {
    expect(screen.getByText(task.prompts[0]!.instructions.es)).toBeOnTheScreen();
    await pressButton(/^(Next task|Finish)$/);
  }
  await pressButton('Submit');
  await pressButton('Start test');
  expect(screen.getAllByText('Self-assess')).toHaveLength(exam.oralCardIds.length);
});

it('submits a test when its time runs out', async () => {
  const { userDatabase } = await openAttempt('a1-exam-1', 'reading');
  await setLocalValue(userDatabase, 'remainingSeconds:attempt:reading', 3);
  await pressButton('Start test');

  await advanceTime(10_000);

  expect(screen.getByText('Test complete')).toBeOnTheScreen();
});

it('plays a recording at most twice', async () => {
  await openAttempt('a1-exam-1', 'listening');
  await pressButton('Start test');

  for (let playCount = 0; playCount < 2; playCount++) {
    await pressButton('Play');
    await advanceTime(20_000);
  }

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});
