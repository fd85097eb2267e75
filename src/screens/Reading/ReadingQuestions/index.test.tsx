import { screen } from '@testing-library/react-native';

import { readDocument } from '../../../../test/content';
import { pressButton, renderRoute, selectOptionAt } from '../../../../test/renderApp';
import { listCompletedLessonIds, listMistakes } from '../../../database/user/progress';

const READING_ID = 'a1-text-01';

async function answerQuestion(optionIndex: number) {
  await selectOptionAt(optionIndex);
  await pressButton('Continue');
}

async function missOnlyFirstQuestion() {
  const { questions } = await readDocument('reading_text', READING_ID);
  const { userDatabase } = await renderRoute('ReadingQuestions', { readingId: READING_ID });
  for (const [index, { answerIndex }] of questions.entries())
    await answerQuestion(index === 0 ? (answerIndex + 1) % 3 : answerIndex);
  return { userDatabase, missedQuestion: questions[0]! };
}

it('repeats a missed question at the end', async () => {
  const { missedQuestion } = await missOnlyFirstQuestion();

  expect(screen.getByText(missedQuestion.prompt)).toBeOnTheScreen();
});

it('adds a missed question to the mistake notebook', async () => {
  const { userDatabase, missedQuestion } = await missOnlyFirstQuestion();

  expect(await listMistakes(userDatabase)).toMatchObject([{ questionId: missedQuestion.id }]);
});

it('scores only the first tries', async () => {
  const { missedQuestion } = await missOnlyFirstQuestion();

  await answerQuestion(missedQuestion.answerIndex);

  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

it('marks the text as read once every question is passed', async () => {
  const { userDatabase, missedQuestion } = await missOnlyFirstQuestion();

  await answerQuestion(missedQuestion.answerIndex);

  expect(await listCompletedLessonIds(userDatabase, 'A1')).toEqual(new Set([READING_ID]));
});
