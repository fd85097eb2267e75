import { useEffect, useState } from 'react';
import type { ApiSchemas } from '../../../../api/types';
import { useRuntime } from '../../../../context/RuntimeContext';
import { useNarrationState, type NarrationControls } from '../../../../hooks/audio/useNarration';
import { useStoreLocalValue } from '../../../../hooks/data/useLocalValue';
import { FileNarration } from '../../../../services/audio/fileNarration';

const STORED_POSITION_STEP_MS = 5000;

export function useEpisodeNarration(
  episode: ApiSchemas['EpisodeResponse'],
  initialPositionMs: number,
): NarrationControls {
  const { audio } = useRuntime();
  const storePosition = useStoreLocalValue(`positionMs:${episode.id}`);
  const [narration] = useState(() => {
    const track = { url: episode.audio_url, title: episode.title };
    const newNarration = new FileNarration(audio, () => Promise.resolve(track), [
      { startMs: 0, endMs: episode.duration_seconds * 1000 },
    ]);
    newNarration.seekTo(initialPositionMs);
    return newNarration;
  });
  const state = useNarrationState(narration);

  const roundedPositionMs = state.positionMs - (state.positionMs % STORED_POSITION_STEP_MS);
  useEffect(() => storePosition(roundedPositionMs), [storePosition, roundedPositionMs]);

  return { ...state, isLoaded: true, runCommand: command => command(narration) };
}
