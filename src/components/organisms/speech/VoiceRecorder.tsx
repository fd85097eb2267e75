import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../atoms';
import { useVoiceRecording } from '../../../hooks/audio/useVoiceRecording';

/** Buttons to record the learner and play the recording. Renders nothing if the microphone is denied. */
export function VoiceRecorder(): ReactElement | null {
  const { t } = useTranslation();
  const { phase, toggleRecording, togglePlayback } = useVoiceRecording(t('speech.myRecording'));
  if (phase === 'denied') return null;
  if (phase === 'recording')
    return (
      <Button variant="danger" isCompact icon="stop" label={t('speech.stopRecording')} onPress={toggleRecording} />
    );
  return (
    <>
      {phase !== 'empty' && (
        <Button
          variant="muted"
          isCompact
          icon={phase === 'playing' ? 'stop' : 'play'}
          label={t('speech.myRecording')}
          onPress={togglePlayback}
        />
      )}
      <Button
        variant="muted"
        isCompact
        icon="waveform"
        label={t(phase === 'empty' ? 'speech.record' : 'speech.recordAgain')}
        onPress={toggleRecording}
      />
    </>
  );
}
