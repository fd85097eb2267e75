import Speech, { type VoiceProps } from '@mhpdev/react-native-speech';
import { withTimeout } from 'es-toolkit';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '../services/interfaces/audio';

const IOS_NORMAL_RATE = 0.5;
const VOICE_LIST_TIMEOUT_MS = 3000;

/** Without a speech engine, Android retries for several seconds and then rejects. */
function listSpanishVoices(): Promise<VoiceProps[]> {
  return withTimeout(() => Speech.getAvailableVoices('es'), VOICE_LIST_TIMEOUT_MS).catch(() => []);
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let finishUtterance: (() => void) | undefined;

  return {
    listVoices: async () =>
      (await listSpanishVoices()).map(({ identifier, language, quality }) => ({
        id: identifier,
        language,
        // Google's engine names its online voices "-network".
        isInstalled: !identifier.endsWith('-network'),
        isEnhanced: quality === 'Enhanced' || identifier.includes('.premium.'),
      })),

    speak: ({ text, voiceId, rate, pitch }) =>
      new Promise((resolve, reject) => {
        const utteranceId = Speech.speak(text, {
          voice: voiceId,
          language: 'es-ES',
          pitch,
          rate: Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate,
          silentMode: 'ignore',
        });
        // An event of the previous utterance can arrive late, and one of this utterance before its id is known.
        const handleOwnEvent = (error?: Error) => (event: { id: string }) =>
          void utteranceId.then(id => id === event.id && settleUtterance(error));
        const subscriptions = [
          Speech.onFinish(handleOwnEvent()),
          Speech.onStopped(handleOwnEvent()),
          Speech.onError(handleOwnEvent(new Error(`voice "${voiceId}" failed`))),
        ];

        function settleUtterance(error?: Error): void {
          for (const subscription of subscriptions) subscription.remove();
          if (error) reject(error);
          else resolve();
        }
        finishUtterance = settleUtterance;
        utteranceId.catch(settleUtterance);
      }),

    stop: async () => {
      if (!finishUtterance) return;
      finishUtterance();
      finishUtterance = undefined;
      await Speech.stop();
    },

    openVoiceInstaller: Platform.OS === 'android' ? () => Speech.openVoiceDataInstaller() : undefined,
  };
}
