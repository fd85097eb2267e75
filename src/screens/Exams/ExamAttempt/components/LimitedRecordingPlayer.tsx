import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingCard, useRecordingNarration } from '../../../../components/organisms';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import type { Recording } from '../../../../domain/exercises/types';
import { useInitialLocalValueQuery, useStoredState } from '../../../../hooks/data/useLocalValue';

const MAX_PLAY_COUNT = 2;

interface PlayerProps {
  attempt: ExamAttempt;
  recording: Recording;
}

function getStorageKey({ attempt, recording }: PlayerProps): `playCount:${string}` {
  return `playCount:${attempt.id}:${recording.audioKey}`;
}

function CountingPlayer({ initialPlayCount, ...props }: PlayerProps & { initialPlayCount: number }): ReactElement {
  const { t } = useTranslation();
  const controls = useRecordingNarration(props.recording, props.attempt.level);
  const [playCount, setPlayCount] = useStoredState(getStorageKey(props), initialPlayCount);
  // True from the start of a play to its end, so that resuming after a pause is not another play.
  const [isPlayInProgress, setIsPlayInProgress] = useState(false);

  const handleStatusChange = useEffectEvent(() => {
    if (controls.status === 'ended') setIsPlayInProgress(false);
    if (controls.status !== 'playing' || isPlayInProgress) return;
    setIsPlayInProgress(true);
    setPlayCount(playCount + 1);
  });
  useEffect(() => handleStatusChange(), [controls.status]);

  return (
    <RecordingCard
      controls={controls}
      caption={t('exams.playsLeft', { count: MAX_PLAY_COUNT - playCount })}
      isDisabled={playCount >= MAX_PLAY_COUNT && !isPlayInProgress}
    />
  );
}

/** Plays a recording at most twice per attempt, as in the exam. */
export function LimitedRecordingPlayer(props: PlayerProps): ReactElement | null {
  const storageKey = getStorageKey(props);
  const playCount = useInitialLocalValueQuery(storageKey).data;
  return playCount === undefined ? null : (
    <CountingPlayer key={storageKey} {...props} initialPlayCount={playCount ?? 0} />
  );
}
