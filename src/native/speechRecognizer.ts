import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { RecognitionFailure, RecognitionListener, SpeechRecognizer } from '../services/interfaces/audio';

const START_TIMEOUT_MS = 5000;

const ANDROID_FAILURES: Partial<Record<number, RecognitionFailure>> = {
  6: 'noSpeech',
  7: 'noSpeech',
  9: 'permissionDenied',
  12: 'unavailable',
  13: 'unavailable',
};
const IOS_FAILURES: Partial<Record<number, RecognitionFailure>> = {
  203: 'noSpeech',
  1110: 'noSpeech',
  1700: 'permissionDenied',
  102: 'unavailable',
  201: 'unavailable',
  300: 'unavailable',
};

/** Android puts the number in code. iOS starts message with it. */
function classifyError({ error }: SpeechErrorEvent): RecognitionFailure {
  const failure =
    Platform.OS === 'android'
      ? ANDROID_FAILURES[Number(error?.code)]
      : IOS_FAILURES[parseInt(error?.message ?? '', 10)];
  return failure ?? 'transient';
}

/** On iOS, Voice.start() never settles if the previous attempt is still being torn down. */
function startWithTimeout(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Voice.start did not settle in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    void Voice.start('es-ES', { REQUEST_PERMISSIONS_AUTO: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let listener: RecognitionListener | undefined;
  let needsDestroy = false;

  function endAttempt(failure?: RecognitionFailure): void {
    const endedListener = listener;
    listener = undefined;
    endedListener?.onEnd(failure);
  }

  async function destroyAttempt(): Promise<void> {
    listener = undefined;
    if (!needsDestroy) return;
    needsDestroy = false;
    await Voice.destroy();
  }

  // The library binds its handlers at start() and cannot remove them, so these dispatch to the current listener.
  // Android sends partial results, onSpeechEnd, then one final result. iOS sends results, then onSpeechEnd.
  Voice.onSpeechPartialResults = ({ value }) => {
    if (Platform.OS === 'android') listener?.onTranscript(value?.[0] ?? '');
  };
  Voice.onSpeechResults = ({ value }) => {
    listener?.onTranscript(value?.[0] ?? '');
    if (Platform.OS === 'android') endAttempt();
  };
  Voice.onSpeechEnd = () => {
    if (Platform.OS === 'ios') endAttempt();
  };
  Voice.onSpeechError = event => endAttempt(classifyError(event));

  return {
    start: async newListener => {
      await destroyAttempt();
      listener = newListener;
      if (!(await Voice.isAvailable())) return endAttempt('unavailable');
      needsDestroy = true;
      await startWithTimeout();
    },
    stop: async () => {
      if (listener) await Voice.stop();
    },
    cancel: destroyAttempt,
  };
}
