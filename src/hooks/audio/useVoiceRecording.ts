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

  async function keepRecording(): Promise<void> {
    setOwnerSignal(undefined);
    const url = await audio.endedRecordingUrl;
    if (url) setNarration(new FileNarration(audio, () => Promise.resolve({ url, title })));
  }

  function startRecording(): void {
    if (permission.status !== 'granted') return permission.requestPermission();
    const newSignal = audio.acquireDevices();
    newSignal.addEventListener('abort', () => void keepRecording());
    setNarration(null);
    setOwnerSignal(newSignal);
    audio
      .runCommand(newSignal, ({ recorder }) => recorder.start())
      .catch((error: unknown) => {
        audio.releaseDevices(newSignal);
        showError(error);
      });
  }

  function getPhase(): VoiceRecording['phase'] {
    if (permission.status === 'denied') return 'denied';
    if (ownerSignal) return 'recording';
    if (!narration) return 'empty';
    return isPlaying ? 'playing' : 'recorded';
  }

  return {
    phase: getPhase(),
    toggleRecording: () => (ownerSignal ? audio.releaseDevices(ownerSignal) : startRecording()),
    togglePlayback: () => (isPlaying ? narration?.stop() : narration?.playFromSentence(0)),
  };
}
