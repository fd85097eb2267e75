import { screen } from '@testing-library/react-native';

import { findEntry } from '../../../../test/content';
import { enterText, pressButton, renderRoute } from '../../../../test/renderApp';
import { createEvents } from '../../../../test/studyEvents';
import { listWordBookItems } from '../../../database/user/wordBook';
import { createWordSavedEvent } from '../../../domain/study/events';
import { countDaysBetween, getStudyDay } from '../../../domain/studyDay';
import { RATINGS_TO_INTERVAL_4 } from '../../../../test/studyEvents';

async function openCards(...words: string[]) {
  const entries = await Promise.all(words.map(findEntry));
  return renderRoute(
    'Flashcards',
    { cardCount: words.length },
    { events: entries.map(entry => createWordSavedEvent(entry)) },
  );
}

async function rateCard(name: RegExp) {
  await pressButton('Show answer');
  await pressButton(name);
}

it('check 10: schedules a card with ease 2.5 and interval 4 in 10 days for Good', async () => {
  const entry = await findEntry('ciudad');
  const events = [createWordSavedEvent(entry), ...createEvents(entry.id, ...RATINGS_TO_INTERVAL_4)];
  const { userDatabase, services } = await renderRoute('Flashcards', { cardCount: 1 }, { events, elapsedDays: 4 });
  expect(await listWordBookItems(userDatabase)).toMatchObject([{ ease: 2.5, intervalDays: 4 }]);

  await rateCard(/^Good/);

  const { intervalDays, dueAt } = (await listWordBookItems(userDatabase))[0]!;
  expect([intervalDays, countDaysBetween(getStudyDay(services.clock.getTime()), getStudyDay(dueAt))]).toEqual([10, 10]);
});

it('repeats a forgotten card before the summary, with one lapse', async () => {
  const { userDatabase } = await openCards('ciudad', 'perro');
  await rateCard(/^Again/);
  await rateCard(/^Good/);
  expect(screen.getByText('la ciudad')).toBeOnTheScreen();

  await rateCard(/^Again/);
  await rateCard(/^Good/);

  expect(screen.getByText('2 words reviewed')).toBeOnTheScreen();
  expect((await listWordBookItems(userDatabase)).map(item => item.lapses).sort()).toEqual([0, 1]);
});

it('restores the schedule with Undo', async () => {
  const { userDatabase } = await openCards('ciudad');
  await rateCard(/^Easy/);

  await pressButton('Undo last card');

  expect(await listWordBookItems(userDatabase)).toMatchObject([{ reps: 0, ease: 2.5 }]);
});

it('checks a cloze answer against the sentence that the word was saved from', async () => {
  const events = [createWordSavedEvent(await findEntry('hablar'), 'Ayer **habló** mucho.')];
  await renderRoute('Flashcards', { cardCount: 1 }, { events, settings: { flashcardMode: 'cloze' } });

  await enterText('Your answer', 'hablo');
  await pressButton('Show answer');

  expect(screen.getByText('Mind the accents and ñ · hablo')).toBeOnTheScreen();
});
