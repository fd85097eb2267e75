import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { createNarration, type NarrationRequest } from '../../services/audio/createNarration';
import { INITIAL_NARRATION_STATE, type Narration, type NarrationState } from '../../services/audio/narration';
import { Observable } from '../../services/observable';
import { runInBackground } from '../../services/runInBackground';
import { useShowError } from '../app/useAppMutation';
import { useObservable } from '../app/useObservable';

const UNLOADED_STATE = new Observable(INITIAL_NARRATION_STATE);

export interface NarrationControls extends NarrationState {
  isLoaded: boolean;
  /** Calls command with the narration. If no audio source exists, explains how to get one instead. */
  runCommand: (command: (narration: Narration) => void) => void;
}

/** Follows narration's state, and stops it when the learner leaves the screen. */
export function useNarrationState(narration: Narration | null): NarrationState {
  useFocusEffect(useCallback(() => () => narration?.stop(), [narration]));
  return useObservable(narration?.state ?? UNLOADED_STATE);
}

function useShowVoiceHelp(): () => void {
  const { t } = useTranslation();
  const { openVoiceInstaller } = useRuntime().services.speechSynthesizer;
  const requestConfirmation = useRequestConfirmation();
  return () =>
    requestConfirmation({
      title: t('audio.noVoiceTitle'),
      message: t(openVoiceInstaller ? 'audio.noVoiceInstaller' : 'audio.noVoiceSettings'),
      confirmLabel: t(openVoiceInstaller ? 'audio.installVoice' : 'common.ok'),
      onConfirm: openVoiceInstaller && (() => runInBackground(openVoiceInstaller())),
    });
}

/** The audio source is chosen at the first command or, with preloads, on mount, which makes the duration known. */
export function useNarration(request: NarrationRequest, { preloads = false } = {}): NarrationControls {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showVoiceHelp = useShowVoiceHelp();
  const showToast = useShowToast();
  const showError = useShowError();
  const requestKey = JSON.stringify(request);
  const [loaded, setLoaded] = useState<{ requestKey: string; narration: Narration | null }>();
  const narration = loaded?.requestKey === requestKey ? loaded.narration : null;
  const state = useNarrationState(narration);

  async function loadNarration(): Promise<Narration | null> {
    const newNarration = await createNarration(runtime, request);
    setLoaded({ requestKey, narration: newNarration });
    return newNarration;
  }

  const preloadNarration = useEffectEvent(() => runInBackground(loadNarration()));
  useEffect(() => {
    if (preloads) preloadNarration();
  }, [preloads, requestKey]);

  useEffect(() => {
    if (state.status === 'failed') showToast({ kind: 'error', text: t('audio.failed') });
  }, [state.status, showToast, t]);

  function runCommand(command: (target: Narration) => void): void {
    if (narration && state.status !== 'failed') return command(narration);
    loadNarration().then(newNarration => (newNarration ? command(newNarration) : showVoiceHelp()), showError);
  }

  return { ...state, isLoaded: narration !== null, runCommand };
}
