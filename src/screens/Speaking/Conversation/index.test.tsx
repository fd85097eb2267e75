import { act, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, renderRoute } from '../../../../test/renderApp';
import { listAiSessions, type ConversationMode } from '../../../database/user/aiSessions';
import { listMistakes } from '../../../database/user/progress';
import { signOut } from '../../../services/account/accountActions';

const REPLY_LABEL = 'Reply in Spanish…';
const OPENING_TURN = {
  spanish: '¿Qué te gusta?',
  translation: 'What do you like?',
  corrections: [],
  is_finished: false,
};
const CORRECTION = {
  original: 'Yo gusto',
  corrected: 'Me gusta',
  reason: 'Use the object pronoun.',
  grammar_id: 'gustar',
};

async function sendFirstTurn(mode: ConversationMode, statusCode: number, responseBody: object) {
  const phone = await renderRoute(
    'Conversation',
    { conversationId: 'conversation', cardId: 'a1-oral-3-1', mode },
    {
      prepare: ({ mockApi }) => {
        mockApi.onPost('/ai/conversation').replyOnce(200, OPENING_TURN);
        mockApi.onPost('/ai/conversation').reply(statusCode, responseBody);
      },
    },
  );
  await enterText(REPLY_LABEL, 'Yo gusto el café.');
  await pressButton('Send');
  return phone;
}

it.each([
  ['practice', 1],
  ['exam', 0],
] as const)('in %s mode, shows %i corrections under the turn', async (mode, expectedCount) => {
  await sendFirstTurn(mode, 200, { ...OPENING_TURN, corrections: [CORRECTION] });

  expect(screen.queryAllByText(CORRECTION.reason)).toHaveLength(expectedCount);
});

it('adds a correction to the mistake notebook', async () => {
  const { userDatabase } = await sendFirstTurn('practice', 200, { ...OPENING_TURN, corrections: [CORRECTION] });

  expect(await listMistakes(userDatabase)).toMatchObject([{ source: { kind: 'correction', grammarId: 'gustar' } }]);
});

it('shows no link to a lesson that this phone lacks', async () => {
  await sendFirstTurn('practice', 200, {
    ...OPENING_TURN,
    corrections: [{ ...CORRECTION, grammar_id: 'newer-lesson' }],
  });

  expect(screen.queryByRole('link')).toBeNull();
});

it('keeps the text of a failed turn', async () => {
  await sendFirstTurn('practice', 503, { code: 'model_unavailable' });

  expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Yo gusto el café.');
});

it('retries a failed turn with the same idempotency key', async () => {
  const { mockApi } = await sendFirstTurn('practice', 504, {});

  await pressButton('Send');

  const [, failedKey, retriedKey] = mockApi.history.post.map(request => String(request.headers?.['Idempotency-Key']));
  expect(retriedKey).toBe(failedKey);
});

describe('a reply that arrives after its screen was closed', () => {
  async function closeScreenDuringTurn() {
    const phone = await sendFirstTurn('practice', 504, {});
    const reply = [200, { ...OPENING_TURN, spanish: '¿Y el té?' }] as const;
    phone.mockApi
      .onPost('/ai/conversation')
      .reply(() => new Promise(resolve => setTimeout(() => resolve([...reply]), 5000)));
    await pressButton('Send');
    await pressButton('Close');
    return phone;
  }

  it('replaces the draft in the reopened conversation', async () => {
    await closeScreenDuringTurn();
    await pressButton(/AI oral exam/);
    await pressButton(/In progress/);

    await advanceTime(10_000);

    expect(screen.getByText('¿Y el té?')).toBeOnTheScreen();
    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('');
  });

  it('is discarded after sign-out', async () => {
    const { runtime } = await closeScreenDuringTurn();
    await act(() => signOut(runtime));

    await advanceTime(10_000);

    expect(await listAiSessions(runtime.userDatabase, 'conversation')).toEqual([]);
  });
});
