import type { RecognitionFailure, SpeechRecognizer, SpeechSynthesizer } from '../../src/services/interfaces/audio';
import type { Controls } from '../standIns/controls';
import { createScriptedRecognizer, createSilentSynthesizer } from '../standIns/scriptedSpeech';

interface WebRecognition {
  lang: string;
  interimResults: boolean;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start: () => void;
  stop: () => void;
  abort: () => void;
}

declare global {
  interface Window {
    webkitSpeechRecognition?: new () => WebRecognition;
  }
}

const WEB_FAILURES: Partial<Record<string, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'not-allowed': 'permissionDenied',
};

export function createBrowserRecognizer(controls: Controls): SpeechRecognizer {
  const scriptedRecognizer = createScriptedRecognizer(controls);
  let recognition: WebRecognition | undefined;
  return {
    start: async listener => {
      if (controls.getValue().recognizer !== 'browser') return scriptedRecognizer.start(listener);
      if (!window.webkitSpeechRecognition) return listener.onEnd('unavailable');
      let failure: RecognitionFailure | undefined;
      recognition = Object.assign(new window.webkitSpeechRecognition(), { lang: 'es-ES', interimResults: true });
      recognition.onresult = event =>
        listener.onTranscript(Array.from(event.results, result => result[0]?.transcript).join(' '));
      recognition.onerror = event => (failure = WEB_FAILURES[event.error] ?? 'transient');
      recognition.onend = () => listener.onEnd(failure);
      recognition.start();
    },
    stop: async () => (recognition ? recognition.stop() : scriptedRecognizer.stop()),
    cancel: async () => {
      if (recognition) Object.assign(recognition, { onend: null }).abort();
      recognition = undefined;
      await scriptedRecognizer.cancel();
    },
  };
}

export function createBrowserSynthesizer(controls: Controls): SpeechSynthesizer {
  const silentSynthesizer = createSilentSynthesizer(controls);
  const usesBrowserVoice = (): boolean => controls.getValue().voice === 'browser';
  // The first call makes the browser start loading its voices.
  speechSynthesis.getVoices();
  return {
    listVoices: async () =>
      usesBrowserVoice()
        ? speechSynthesis.getVoices().map(voice => ({
            id: voice.voiceURI,
            language: voice.lang,
            isInstalled: true,
            isEnhanced: !voice.localService,
          }))
        : silentSynthesizer.listVoices(),
    speak: utterance => {
      if (!usesBrowserVoice()) return silentSynthesizer.speak(utterance);
      const { text, voiceId, rate, pitch } = utterance;
      const voice = speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId);
      return new Promise(resolve =>
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), { voice, rate, pitch, onend: resolve, onerror: resolve }),
        ),
      );
    },
    stop: async () => {
      speechSynthesis.cancel();
      await silentSynthesizer.stop();
    },
  };
}
