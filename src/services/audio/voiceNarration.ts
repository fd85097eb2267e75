import { findSentenceIndex, type TimeRange } from '../../domain/audio/playback';
import type { Voice } from '../../domain/exercises/types';
import type { AudioCoordinator } from './audioCoordinator';
import { Narration } from './narration';

export interface NarrationLine {
  text: string;
  /** Set in a script with several speakers. */
  voice?: Voice;
}

const ESTIMATED_MS_PER_CHARACTER = 70;
// No platform tells a voice's gender, so two speakers are one voice at two pitches.
const PITCH_BY_VOICE: Record<Voice, number> = { female: 1.1, male: 0.7 };

function estimateTimeRanges(lines: NarrationLine[]): TimeRange[] {
  let endMs = 0;
  return lines.map(({ text }) => {
    const startMs = endMs;
    endMs += text.length * ESTIMATED_MS_PER_CHARACTER;
    return { startMs, endMs };
  });
}

/** Speaks line by line in the phone's voice. A synthesizer cannot seek, so positions are the starts of lines. */
export class VoiceNarration extends Narration {
  constructor(
    coordinator: AudioCoordinator,
    private readonly lines: NarrationLine[],
    private readonly voiceId: string,
  ) {
    super(coordinator, estimateTimeRanges(lines));
  }

  play(): void {
    const ownerSignal = this.acquireDevices();
    this.state.mergeValue({ status: 'playing' });
    this.speakFromCurrentLine(ownerSignal).catch(() => {
      if (!ownerSignal.aborted) this.markFailed();
    });
  }

  pause(): void {
    this.stop();
  }

  seekTo(positionMs: number): void {
    this.updatePosition(this.sentences[findSentenceIndex(this.sentences, positionMs)]?.startMs ?? 0);
    if (this.state.getValue().status === 'playing') this.play();
  }

  private async speakFromCurrentLine(ownerSignal: AbortSignal): Promise<void> {
    const { text = '', voice } = this.lines[this.state.getValue().sentenceIndex] ?? {};
    const utterance = { text, voiceId: this.voiceId, rate: this.rate, pitch: voice ? PITCH_BY_VOICE[voice] : 1 };
    // The command only starts the utterance. Waiting for its end inside the queue would block the command that stops it.
    const speech = await this.coordinator.runCommand(ownerSignal, devices =>
      Promise.resolve({ completion: devices.speechSynthesizer.speak(utterance) }),
    );
    await speech?.completion;
    if (ownerSignal.aborted) return;

    const { sentenceIndex, isRepeating } = this.state.getValue();
    const nextSentence = this.sentences[isRepeating ? sentenceIndex : sentenceIndex + 1];
    if (!nextSentence) return this.markEnded();
    this.updatePosition(nextSentence.startMs);
    return this.speakFromCurrentLine(ownerSignal);
  }
}
