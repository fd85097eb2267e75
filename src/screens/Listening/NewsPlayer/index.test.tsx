import { act, screen } from '@testing-library/react-native';

import { pressButton, renderRoute } from '../../../../test/renderApp';
import { getLocalValue } from '../../../database/user/localValues';

const EPISODE = {
  id: 'episode',
  program_id: 'program',
  title: 'Episodio',
  published_at: '2025-03-14T12:00:00Z',
  audio_url: 'http://audio.test/1.mp3',
  duration_seconds: 600,
};

async function playEpisode() {
  const phone = await renderRoute('NewsPlayer', { programTitle: 'Programa', episode: EPISODE });
  await pressButton('Play');
  return phone;
}

it('skips forward by 15 seconds', async () => {
  const { audioPlayer } = await playEpisode();

  await pressButton('Forward 15 seconds');

  expect(audioPlayer.state.positionMs).toBe(15_000);
});

it('stores the position', async () => {
  const { userDatabase } = await playEpisode();

  await pressButton('Forward 15 seconds');

  expect(await getLocalValue(userDatabase, 'positionMs:episode')).toBe(15_000);
});

it('says when the audio is unavailable', async () => {
  const { audioPlayer } = await playEpisode();

  act(() => audioPlayer.emitEvent({ type: 'failed' }));

  expect(screen.getByText(/^This episode won’t play/)).toBeOnTheScreen();
});
