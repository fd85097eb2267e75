import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { FileNarration } from '../../services/audio/fileNarration';
import { useShowError } from '../app/useAppMutation';
import { useNarrationState } from './useNarration';
import { useSpeechPermission } from './useSpeechPermission';

interface VoiceRecording {
  phase: 'denied' | 'empty' | 'recording' | 'recorded' | 'playing';
  toggleRecording: () => void;
  togglePlayback: () => void;
}

export function useVoiceRecording(title: string): VoiceRecording {
  const { audio } = useRuntime();
  const showError = useShowError();
  const permission = useSpeechPermission();
  const [ownerSignal, setOwnerSignal] = useState<AbortSignal>();
  const [narration, setNarration] = useState<FileNarration | null>(null);
  const isPlaying = useNarrationState(narration).status === 'playing';
  useFocusEffect(useCallback(() => () => audio.releaseDevices(ownerSignal), [audio, ownerSignal]));

  async function startRecording(): Promise<void> {
    if (permission.status !== 'granted') return permission.requestPermission();
    const newSignal = audio.acquireDevices();
    newSignal.addEventListener('abort', () => setOwnerSignal(undefined));
    setNarration(null);
    setOwnerSignal(newSignal);
    await audio.runCommand(newSignal, ({ recorder }) => recorder.start());
  }

  async function stopRecording(): Promise<void> {
    const url = await audio.runCommand(ownerSignal, ({ recorder }) => recorder.stop());
    setOwnerSignal(undefined);
    if (url) setNarration(new FileNarration(audio, () => Promise.resolve({ url, title })));
  }

  function getPhase(): VoiceRecording['phase'] {
    if (permission.status === 'denied') return 'denied';
    if (ownerSignal) return 'recording';
    if (!narration) return 'empty';
    return isPlaying ? 'playing' : 'recorded';
  }

  return {
    phase: getPhase(),
    toggleRecording: () => {
      (ownerSignal ? stopRecording() : startRecording()).catch((error: unknown) => {
        setOwnerSignal(undefined);
        showError(error);
      });
    },
    togglePlayback: () => (isPlaying ? narration?.stop() : narration?.playFromSentence(0)),
  };
}
