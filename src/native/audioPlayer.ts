import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';
import type { AudioPlayer, PlayerEvent } from '../services/interfaces/audio';

const PROGRESS_INTERVAL_SECONDS = 0.2;
const JUMP_INTERVAL_SECONDS = 15;
const EVENT_TYPES: Partial<Record<State, Exclude<PlayerEvent['type'], 'progress'>>> = {
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

/** The listener of the loaded track. Undefined after stop, when no screen would show that the track is playing. */
let emitEvent: ((event: PlayerEvent) => void) | undefined;

/** The playback service: it handles the lock screen, the notification and headset buttons. */
export function handleRemoteControls(): Promise<void> {
  TrackPlayer.addEventListener(Event.RemotePlay, () => {
    if (emitEvent) void TrackPlayer.play();
  });
  TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => void TrackPlayer.seekTo(position));
  TrackPlayer.addEventListener(Event.RemoteJumpForward, ({ interval }) => void TrackPlayer.seekBy(interval));
  TrackPlayer.addEventListener(Event.RemoteJumpBackward, ({ interval }) => void TrackPlayer.seekBy(-interval));
  return Promise.resolve();
}

export function createAudioPlayer(): AudioPlayer {
  let isSetUp = false;

  // Android rejects setupPlayer in the background, so it runs when the learner first plays something.
  async function setUpPlayer(): Promise<void> {
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true, iosCategoryMode: IOSCategoryMode.SpokenAudio });
    isSetUp = true;
    TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
      const type = EVENT_TYPES[state];
      if (type) emitEvent?.({ type });
    });
    TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) =>
      emitEvent?.({ type: 'progress', positionMs: position * 1000, durationMs: duration * 1000 }),
    );
    await TrackPlayer.updateOptions({
      progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
      forwardJumpInterval: JUMP_INTERVAL_SECONDS,
      backwardJumpInterval: JUMP_INTERVAL_SECONDS,
      capabilities: [
        Capability.Play,
        Capability.Pause,
        Capability.SeekTo,
        Capability.JumpForward,
        Capability.JumpBackward,
      ],
      android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification },
    });
  }

  return {
    load: async (track, onEvent) => {
      if (!isSetUp) await setUpPlayer();
      await TrackPlayer.load({ ...track, artist: 'Apto', pitchAlgorithm: PitchAlgorithm.Voice });
      emitEvent = onEvent;
    },
    play: () => TrackPlayer.play(),
    pause: () => TrackPlayer.pause(),
    stop: async () => {
      if (!emitEvent) return;
      emitEvent = undefined;
      await TrackPlayer.pause();
    },
    seekTo: positionMs => TrackPlayer.seekTo(positionMs / 1000),
    setRate: rate => TrackPlayer.setRate(rate),
  };
}
