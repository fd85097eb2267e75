import type { RecognitionListener, SpeechRecognizer, SpeechSynthesizer } from '../../src/services/interfaces/audio';
import type { Controls } from './controls';

const SILENT_MS_PER_CHARACTER = 40;

/** Hears controls.scriptedSpeech as soon as it starts. */
export function createScriptedRecognizer(controls: Controls): SpeechRecognizer {
  let listener: RecognitionListener | undefined;
  return {
    start: async newListener => {
      const { recognizer, scriptedSpeech } = controls.getValue();
      listener = newListener;
      if (recognizer === 'unavailable') listener.onEnd('unavailable');
      else listener.onTranscript(scriptedSpeech);
    },
    stop: async () => listener?.onEnd(),
    cancel: async () => {
      listener = undefined;
    },
  };
}

/** A voice that takes as long as speech would, for machines without an es-ES voice. */
export function createSilentSynthesizer(controls: Controls): SpeechSynthesizer {
  let finishUtterance: (() => void) | undefined;
  return {
    listVoices: async () =>
      controls.getValue().voice === 'none'
        ? []
        : [{ id: 'silent', language: 'es-ES', isInstalled: true, isEnhanced: false }],
    speak: ({ text, rate }) =>
      new Promise(resolve => {
        finishUtterance = resolve;
        setTimeout(resolve, (text.length * SILENT_MS_PER_CHARACTER) / rate);
      }),
    stop: async () => finishUtterance?.(),
  };
}
