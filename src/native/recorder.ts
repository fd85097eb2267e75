import Sound from 'react-native-nitro-sound';

import type { Recorder } from '../services/interfaces/audio';
import { createTemporaryPath } from './temporaryFiles';

export function createRecorder(): Recorder {
  let activeRecordingUrl: string | null = null;
  return {
    start: async () => {
      // A plain path: the library does not parse file:// on iOS.
      const path = await createTemporaryPath('recording.m4a');
      await Sound.startRecorder(path);
      activeRecordingUrl = `file://${path}`;
    },
    stop: async () => {
      const url = activeRecordingUrl;
      activeRecordingUrl = null;
      if (url) await Sound.stopRecorder();
      return url;
    },
  };
}
