import { screen } from '@testing-library/react-native';

import { getContent } from '../../test/content';
import { pressButton, renderRoute } from '../../test/renderApp';
import { createEvents } from '../../test/studyEvents';
import { listSummaries } from '../database/content/documents';

const ATTEMPT_EVENTS = createEvents('attempt', {
  type: 'attemptStarted',
  examId: 'a2-exam-1',
  examNumber: 1,
  level: 'A2',
  tests: ['reading'],
});

it.each([
  ['GrammarLesson', { grammarId: 'present-perfect' }],
  ['GrammarPractice', { grammarId: 'present-perfect' }],
  ['GrammarExplanation', { grammarId: 'present-perfect' }],
  ['Reader', { readingId: 'a2-text-01' }],
  ['ReadingQuestions', { readingId: 'a2-text-01' }],
  ['NewWords', { level: 'A2', wordCount: 10 }],
  ['ExamOverview', { examId: 'a2-exam-1' }],
  ['TaskPractice', { examId: 'a2-exam-1', taskId: 'a2-exam-1-r1' }],
  ['ExamAttempt', { attemptId: 'attempt' }],
  ['ItemReview', { attemptId: 'attempt' }],
  ['WritingPractice', { examId: 'a2-exam-1', taskId: 'a2-exam-1-w1' }],
  ['WritingRating', { attemptId: 'attempt', taskId: 'a2-exam-1-w1' }],
  ['OralSelfRating', { attemptId: 'attempt', cardId: 'a2-oral-1-1' }],
] as const)('locks A2 content on the %s route', async (name, params) => {
  await renderRoute(name, params, { events: ATTEMPT_EVENTS });

  expect(screen.getByText('A2 is part of Premium')).toBeOnTheScreen();
});

it('opens the Paywall from the link after the last A1 lesson', async () => {
  const lastLesson = (await listSummaries(await getContent(), 'grammar_item', 'A1')).at(-1)!;
  await renderRoute('GrammarLesson', { grammarId: lastLesson.id });

  await pressButton(/Next lesson/);

  expect(screen.getByText('Go all the way to B2')).toBeOnTheScreen();
});
