import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderRoute } from '../../../../test/renderApp';
import { TEXT_LIMITS } from '../../../api/textLimits';
import { listCompletedLessonIds } from '../../../database/user/progress';

const TEXT = 'Hola, Ana. Soy en Madrid.';
const CORRECTION = {
  original: 'Soy en',
  corrected: 'Estoy en',
  reason: 'Location takes another verb.',
  grammar_id: null,
};
const ASSESSMENT = {
  summary: 'A clear message.',
  ratings: [{ criterion: 'overall', band: 2, evidence: 'Hola, Ana.' }],
  corrections: [CORRECTION],
  improved_text: 'Hola, Ana. Estoy en Madrid.',
};

function openTask() {
  return pressButton(/^Tarea 2 · Writing practice/);
}

async function writeText(text: string) {
  const phone = await renderRoute(
    'ExamOverview',
    { examId: 'a1-exam-1' },
    { prepare: ({ mockApi }) => mockApi.onPost('/ai/writing').reply(200, ASSESSMENT) },
  );
  await openTask();
  await enterText('Your text', text);
  return phone;
}

async function assessText() {
  await writeText(TEXT);
  await pressButton('Check my text');
  await pressButton(/Mark with AI/);
}

it('restores the draft when the task is reopened', async () => {
  await writeText(TEXT);

  await pressButton('Close');
  await openTask();

  expect(screen.getByLabelText('Your text')).toHaveDisplayValue(TEXT);
});

it('completes the task without an AI assessment', async () => {
  const { userDatabase } = await writeText(TEXT);

  await pressButton('Check my text');

  expect(await listCompletedLessonIds(userDatabase, 'A1')).toEqual(new Set(['a1-exam-1-w2']));
});

it.each([
  ['blank', ' \n'],
  ['over-long', 'a'.repeat(TEXT_LIMITS.learnerText + 1)],
])('does not accept a text that is %s', async (_description, text) => {
  await writeText(text);

  expect(screen.getByRole('button', { name: 'Check my text' })).toBeDisabled();
});

it('reopens a submitted text with its assessment', async () => {
  await assessText();

  await pressButton('Done');
  await openTask();

  expect(screen.getByText(ASSESSMENT.summary)).toBeOnTheScreen();
});

it('keeps the corrections visible during a revision', async () => {
  await assessText();

  await pressButton('Revise my text');
  await enterText('Your text', 'Hola, Ana.');

  expect(screen.getByText(CORRECTION.reason)).toBeOnTheScreen();
});

it('does not apply the assessment to a revised text', async () => {
  await assessText();

  await pressButton('Revise my text');
  await enterText('Your text', ASSESSMENT.improved_text);
  await pressButton('Check my text');

  expect(screen.queryByText(ASSESSMENT.summary)).toBeNull();
});
