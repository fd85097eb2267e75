import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Sound from 'react-native-nitro-sound';
import type { Recorder } from '../services/interfaces/audio';

export function createRecorder(): Recorder {
  // A plain path: the library does not parse file:// on iOS.
  const recordingPath = `${CachesDirectoryPath}/recording.m4a`;
  let isRecording = false;
  return {
    start: async () => {
      await Sound.startRecorder(recordingPath);
      isRecording = true;
    },
    stop: async () => {
      if (!isRecording) return null;
      isRecording = false;
      await Sound.stopRecorder();
      return `file://${recordingPath}`;
    },
  };
}
