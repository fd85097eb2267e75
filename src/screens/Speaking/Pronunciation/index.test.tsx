import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderRoute } from '../../../../test/renderApp';

const TARGET = { text: 'Tengo un perro.' };

it('check 9: explains a denied microphone, with a link to Settings', async () => {
  await renderRoute('Pronunciation', TARGET, { controls: { microphone: 'denied' } });

  expect(screen.getByText('Microphone access needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('offers typing when recognition is unavailable', async () => {
  await renderRoute('Pronunciation', TARGET, { controls: { recognizer: 'unavailable' } });

  await pressButton('Start speaking');

  expect(screen.getByLabelText('Type what you’d say')).toBeOnTheScreen();
});

it('scores the speech when the held button is released', async () => {
  await renderRoute('Pronunciation', TARGET, { controls: { scriptedSpeech: 'tengo un pero' } });
  fireEvent(screen.getByLabelText('Start speaking'), 'longPress');
  await advanceTime();

  fireEvent(screen.getByLabelText('Finish speaking'), 'pressOut');
  await advanceTime();

  expect(screen.getByText('Words recognised: 2 of 3')).toBeOnTheScreen();
});

it('shows the tip for a usual difficulty while offline', async () => {
  await renderRoute('Pronunciation', TARGET, { controls: { scriptedSpeech: 'tengo un pelo', network: 'offline' } });

  await pressButton('Start speaking');
  await pressButton('Finish speaking');

  expect(screen.getByText('r, rr and l')).toBeOnTheScreen();
});

it('remembers a refusal that Android reports as undetermined', async () => {
  await renderRoute('Pronunciation', TARGET, {
    controls: { microphone: 'undetermined' },
    settings: { hasRefusedSpeechPermission: true },
  });

  expect(screen.getByText('Microphone access needed')).toBeOnTheScreen();
});

it('keeps a recording that another sound interrupts', async () => {
  await renderRoute('Pronunciation', TARGET);
  await pressButton('Record yourself');

  await pressButton('Hear it spoken');

  expect(screen.getByRole('button', { name: 'My recording' })).toBeOnTheScreen();
});
