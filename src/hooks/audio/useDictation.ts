import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { Dictation, type DictationFailure } from '../../services/audio/dictation';
import { Observable } from '../../services/observable';
import { useObservable } from '../app/useObservable';
import { useSpeechPermission, type SpeechPermission } from './useSpeechPermission';

const EMPTY_TRANSCRIPT = new Observable('');

export interface DictationControls {
  permission: SpeechPermission;
  isListening: boolean;
  liveTranscript: string;
  failure: DictationFailure | undefined;
  /** Asks for permission instead if it has not been granted, because the system dialog would end a hold gesture. */
  startListening: () => void;
  stopListening: () => void;
}

export function useDictation(onTranscript: (transcript: string) => void): DictationControls {
  const { audio, services } = useRuntime();
  const permission = useSpeechPermission();
  const [dictation, setDictation] = useState<Dictation | null>(null);
  const [failure, setFailure] = useState<DictationFailure>();
  const liveTranscript = useObservable(dictation?.transcript ?? EMPTY_TRANSCRIPT);
  useFocusEffect(useCallback(() => () => dictation?.finishTurn(), [dictation]));

  function startListening(): void {
    if (permission.status !== 'granted') return permission.requestPermission();
    services.device.playHaptic('selection');
    setFailure(undefined);
    setDictation(
      new Dictation(audio, result => {
        setDictation(null);
        setFailure(result.failure);
        if (result.transcript) onTranscript(result.transcript);
      }),
    );
  }

  return {
    permission,
    isListening: dictation !== null,
    liveTranscript,
    failure: permission.status === 'denied' ? 'permissionDenied' : failure,
    startListening,
    stopListening: () => dictation?.stopListening(),
  };
}
