import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';

import { createTestPhone } from '../../test/services';
import { AudioCoordinator } from '../services/audio/audioCoordinator';
import { Dictation } from '../services/audio/dictation';
import { createSpeechRecognizer } from './speechRecognizer';

jest.mock('@react-native-voice/voice', () => ({
  isAvailable: async () => 1,
  start: async () => undefined,
  stop: async () => undefined,
  destroy: async () => undefined,
}));

const PLATFORMS = [
  {
    name: 'android',
    permissionError: { code: '9', message: '9/Insufficient permissions' },
    silenceError: { code: '7', message: '7/No match' },
    emitUtterance: (text: string) => {
      Voice.onSpeechPartialResults({ value: [text.slice(0, 4)] });
      Voice.onSpeechPartialResults({ value: [''] });
      Voice.onSpeechEnd({});
      Voice.onSpeechResults({ value: [text, 'an alternative'] });
    },
  },
  {
    name: 'ios',
    permissionError: { code: 'recognition_fail', message: '1700/User denied access' },
    silenceError: { code: 'recognition_fail', message: '1110/No speech detected' },
    emitUtterance: (text: string) => {
      for (const partialText of [text.slice(0, 4), text]) {
        Voice.onSpeechResults({ value: [partialText] });
        Voice.onSpeechPartialResults({ value: [partialText] });
      }
      Voice.onSpeechEnd({});
    },
  },
] as const;

describe.each(PLATFORMS)('on $name', ({ name, permissionError, silenceError, emitUtterance }) => {
  const onResult = jest.fn();
  let dictation: Dictation;

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', name);
    onResult.mockClear();
    dictation = new Dictation(
      new AudioCoordinator({ ...createTestPhone().services, speechRecognizer: createSpeechRecognizer() }),
      onResult,
    );
    await jest.advanceTimersByTimeAsync(0);
  });

  it('joins the parts before and after a pause into one turn', async () => {
    emitUtterance('En la foto veo');
    await jest.advanceTimersByTimeAsync(0);
    dictation.stopListening();
    emitUtterance('a dos chicas');

    expect(onResult.mock.calls).toEqual([[{ transcript: 'En la foto veo a dos chicas' }]]);
  });

  it('keeps listening after a silence error', async () => {
    Voice.onSpeechError({ error: silenceError });
    await jest.advanceTimersByTimeAsync(0);
    emitUtterance('Buenos días');

    expect(dictation.transcript.getValue()).toBe('Buenos días');
  });

  it('keeps the text when no final result follows the stop', async () => {
    emitUtterance('Buenos días');
    dictation.stopListening();
    await jest.runAllTimersAsync();

    expect(onResult.mock.calls).toEqual([[{ transcript: 'Buenos días' }]]);
  });

  it('reports a denied permission', () => {
    Voice.onSpeechError({ error: permissionError });

    expect(onResult).toHaveBeenCalledWith({ transcript: '', failure: 'permissionDenied' });
  });
});
