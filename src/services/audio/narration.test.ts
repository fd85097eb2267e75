import { createTestPhone } from '../../../test/services';
import { AudioCoordinator } from './audioCoordinator';
import { FileNarration } from './fileNarration';
import { VoiceNarration } from './voiceNarration';

const SENTENCES = [
  { startMs: 100, endMs: 2000 },
  { startMs: 2400, endMs: 5000 },
];

beforeEach(() => jest.useFakeTimers());

async function playReading() {
  const { services, audioPlayer } = createTestPhone();
  const coordinator = new AudioCoordinator(services);
  const narration = new FileNarration(coordinator, async () => ({ url: 'reading.mp3', title: 'Reading' }), SENTENCES);
  narration.play();
  await jest.runAllTimersAsync();
  return { coordinator, narration, audioPlayer };
}

it("seeks to a sentence's startMs at the chosen rate", async () => {
  const { narration, audioPlayer } = await playReading();

  narration.setRate(1.5);
  narration.seekToSentence(1);
  await jest.runAllTimersAsync();

  expect(audioPlayer.state).toEqual({ isPlaying: true, positionMs: 2400, rate: 1.5 });
});

it('ignores progress from before a seek', async () => {
  const { narration, audioPlayer } = await playReading();

  narration.seekToSentence(1);
  audioPlayer.emitEvent({ type: 'progress', positionMs: 500, durationMs: 5000 });

  expect(narration.state.getValue().sentenceIndex).toBe(1);
});

it('returns to the start of a repeated sentence at its end', async () => {
  const { narration, audioPlayer } = await playReading();
  narration.setRepeating(true);

  audioPlayer.emitEvent({ type: 'progress', positionMs: 2100, durationMs: 5000 });
  await jest.runAllTimersAsync();

  expect(audioPlayer.state.positionMs).toBe(100);
});

it('follows a pause from the lock screen', async () => {
  const { narration, audioPlayer } = await playReading();

  audioPlayer.emitEvent({ type: 'paused' });

  expect(narration.state.getValue().status).toBe('paused');
});

it('pauses a reading when a word is spoken', async () => {
  const { coordinator, narration, audioPlayer } = await playReading();

  new VoiceNarration(coordinator, [{ text: 'hola' }], 'voice').play();
  await jest.advanceTimersByTimeAsync(0);

  expect([narration.state.getValue().status, audioPlayer.state.isPlaying]).toEqual(['paused', false]);
});

it('speaks the two speakers of a dialogue at different pitches', async () => {
  const { services } = createTestPhone();
  const speak = jest.spyOn(services.speechSynthesizer, 'speak');

  new VoiceNarration(
    new AudioCoordinator(services),
    [
      { text: 'Hola.', voice: 'female' },
      { text: 'Adiós.', voice: 'male' },
    ],
    'voice',
  ).play();
  await jest.runAllTimersAsync();

  expect(speak.mock.calls.map(([utterance]) => utterance.pitch)).toEqual([1.1, 0.7]);
});
