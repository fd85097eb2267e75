import { clamp } from 'es-toolkit';
import type { TimeRange } from '../../domain/audio/playback';
import type { AudioPlayer, PlayerEvent, Track } from '../interfaces/audio';
import type { AudioCoordinator } from './audioCoordinator';
import { Narration } from './narration';

/** Plays an audio file or stream. */
export class FileNarration extends Narration {
  private pendingCommandCount = 0;

  constructor(
    coordinator: AudioCoordinator,
    private readonly prepareTrack: () => Promise<Track>,
    sentences: TimeRange[] = [],
    private readonly stopPositionMs = Infinity,
  ) {
    super(coordinator, sentences);
  }

  play(): void {
    if (!this.ownerSignal || this.ownerSignal.aborted) this.loadTrack();
    this.state.mergeValue({ status: 'playing' });
    this.sendCommand(player => player.play());
  }

  pause(): void {
    this.state.mergeValue({ status: 'paused' });
    this.sendCommand(player => player.pause());
  }

  seekTo(requestedPositionMs: number): void {
    const positionMs = clamp(requestedPositionMs, 0, this.state.getValue().durationMs || Infinity);
    this.updatePosition(positionMs);
    this.sendCommand(player => player.seekTo(positionMs));
  }

  override setRate(rate: number): void {
    super.setRate(rate);
    this.sendCommand(player => player.setRate(rate));
  }

  private loadTrack(): void {
    const ownerSignal = this.acquireDevices();
    this.sendCommand(async player => {
      await player.load(await this.prepareTrack(), event => {
        if (!ownerSignal.aborted) this.handlePlayerEvent(event);
      });
      await player.setRate(this.rate);
      const { positionMs } = this.state.getValue();
      if (positionMs > 0) await player.seekTo(positionMs);
    });
  }

  private sendCommand(command: (player: AudioPlayer) => Promise<void>): void {
    this.pendingCommandCount++;
    void this.coordinator
      .runCommand(this.ownerSignal, devices => command(devices.audioPlayer))
      .catch(() => this.markFailed())
      .finally(() => this.pendingCommandCount--);
  }

  private handlePlayerEvent(event: PlayerEvent): void {
    const { isRepeating, sentenceIndex } = this.state.getValue();
    if (event.type === 'failed') {
      this.markFailed();
    } else if (event.type === 'ended') {
      this.markEnded();
      if (isRepeating) this.playFromSentence(sentenceIndex);
    } else if (this.pendingCommandCount > 0) {
      // The event describes the player before the pending command.
    } else if (event.type !== 'progress') {
      // The lock screen, a headset or a phone call changed the player.
      this.state.mergeValue({ status: event.type });
    } else if (event.positionMs >= this.stopPositionMs) {
      this.markEnded();
    } else if (isRepeating && event.positionMs >= (this.sentences[sentenceIndex]?.endMs ?? Infinity)) {
      this.seekToSentence(sentenceIndex);
    } else {
      if (event.durationMs > 0) this.state.mergeValue({ durationMs: event.durationMs });
      this.updatePosition(event.positionMs);
    }
  }
}
