import type { RecognitionFailure } from '../interfaces/audio';
import { Observable } from '../observable';
import type { AudioCoordinator } from './audioCoordinator';

export type DictationFailure = Exclude<RecognitionFailure, 'transient'>;

export interface DictationResult {
  transcript: string;
  failure?: DictationFailure;
}

const FINAL_RESULT_TIMEOUT_MS = 2000;
// About a minute of silence on Android, which ends an attempt after about five seconds without speech.
const MAX_SILENT_ATTEMPT_COUNT = 12;
const MAX_FAILED_ATTEMPT_COUNT = 3;

/** One spoken turn. The recognizer stops at pauses, so it is restarted until stopListening, and the parts are joined. */
export class Dictation {
  readonly transcript = new Observable('');
  private readonly ownerSignal: AbortSignal;
  private finalResultTimer: ReturnType<typeof setTimeout> | undefined;
  private failure: DictationFailure | undefined;
  private silentAttemptCount = 0;
  private failedAttemptCount = 0;

  /** Starts listening. onResult is called once, also if another sound interrupts the turn. */
  constructor(
    private readonly coordinator: AudioCoordinator,
    onResult: (result: DictationResult) => void,
  ) {
    this.ownerSignal = coordinator.acquireDevices();
    this.ownerSignal.addEventListener('abort', () => {
      clearTimeout(this.finalResultTimer);
      const transcript = this.transcript.getValue();
      onResult({ transcript, failure: this.failure ?? (transcript ? undefined : 'noSpeech') });
    });
    this.startAttempt();
  }

  /** Waits briefly for the final transcript, and otherwise keeps the last partial one. */
  stopListening(): void {
    if (this.ownerSignal.aborted) return;
    this.finalResultTimer ??= setTimeout(() => this.finishTurn(), FINAL_RESULT_TIMEOUT_MS);
    this.coordinator
      .runCommand(this.ownerSignal, devices => devices.speechRecognizer.stop())
      .catch(() => this.finishTurn());
  }

  finishTurn(failure?: DictationFailure): void {
    this.failure = failure;
    this.coordinator.releaseDevices(this.ownerSignal);
  }

  private startAttempt(): void {
    const earlierText = this.transcript.getValue();
    const onTranscript = (text: string): void => {
      if (text === '' || this.ownerSignal.aborted) return;
      this.silentAttemptCount = 0;
      this.failedAttemptCount = 0;
      this.transcript.setValue(`${earlierText} ${text}`.trim());
    };
    this.coordinator
      .runCommand(this.ownerSignal, devices =>
        devices.speechRecognizer.start({ onTranscript, onEnd: failure => this.handleAttemptEnd(failure) }),
      )
      .catch(() => this.handleAttemptEnd('transient'));
  }

  private handleAttemptEnd(failure: RecognitionFailure | undefined): void {
    if (failure === 'permissionDenied' || failure === 'unavailable') return this.finishTurn(failure);
    if (failure === 'transient' && ++this.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT)
      return this.finishTurn('unavailable');
    const isStopping = this.finalResultTimer !== undefined;
    if (isStopping || ++this.silentAttemptCount >= MAX_SILENT_ATTEMPT_COUNT) return this.finishTurn();
    this.startAttempt();
  }
}
