import { clamp } from 'es-toolkit';
import { findSentenceIndex, type TimeRange } from '../../domain/audio/playback';
import { Observable } from '../observable';
import type { AudioCoordinator } from './audioCoordinator';

export interface NarrationState {
  status: 'paused' | 'playing' | 'ended' | 'failed';
  positionMs: number;
  durationMs: number;
  sentenceIndex: number;
  isRepeating: boolean;
}

export const INITIAL_NARRATION_STATE: NarrationState = {
  status: 'paused',
  positionMs: 0,
  durationMs: 0,
  sentenceIndex: 0,
  isRepeating: false,
};

/** Something that can be played: a word, a reading, a dialogue or a news episode. */
export abstract class Narration {
  readonly state: Observable<NarrationState>;
  protected rate = 1;
  protected ownerSignal: AbortSignal | undefined;

  constructor(
    protected readonly coordinator: AudioCoordinator,
    protected readonly sentences: TimeRange[],
  ) {
    this.state = new Observable({ ...INITIAL_NARRATION_STATE, durationMs: sentences.at(-1)?.endMs ?? 0 });
  }

  abstract play(): void;
  abstract pause(): void;
  abstract seekTo(positionMs: number): void;

  setRate(rate: number): void {
    this.rate = rate;
  }

  setRepeating(isRepeating: boolean): void {
    this.state.mergeValue({ isRepeating });
  }

  seekToSentence(sentenceIndex: number): void {
    this.seekTo(this.sentences[clamp(sentenceIndex, 0, this.sentences.length - 1)]?.startMs ?? 0);
  }

  playFromSentence(sentenceIndex: number): void {
    this.seekToSentence(sentenceIndex);
    if (this.state.getValue().status !== 'playing') this.play();
  }

  stop(): void {
    this.coordinator.releaseDevices(this.ownerSignal);
  }

  /** Takes the audio devices. The narration pauses when something else takes them. */
  protected acquireDevices(): AbortSignal {
    this.ownerSignal = this.coordinator.acquireDevices();
    this.ownerSignal.addEventListener('abort', () => {
      if (this.state.getValue().status === 'playing') this.state.mergeValue({ status: 'paused' });
    });
    return this.ownerSignal;
  }

  protected updatePosition(positionMs: number): void {
    this.state.mergeValue({ positionMs, sentenceIndex: findSentenceIndex(this.sentences, positionMs) });
  }

  protected markEnded(): void {
    this.state.mergeValue({ status: 'ended', positionMs: 0, sentenceIndex: 0 });
    this.stop();
  }

  protected markFailed(): void {
    this.state.mergeValue({ status: 'failed' });
    this.stop();
  }
}
