import type { AppServices } from '../interfaces/appServices';
import { TaskQueue } from '../taskQueue';

export type AudioDevices = Pick<AppServices, 'audioPlayer' | 'speechSynthesizer' | 'recorder' | 'speechRecognizer'>;

/** Gives the audio devices to one owner at a time, so that sounds never overlap. */
export class AudioCoordinator {
  /** The URL of the recording, if any, that the last change of owner ended. It is set before the signal aborts. */
  endedRecordingUrl: Promise<string | null> = Promise.resolve(null);
  private ownerController = new AbortController();
  private readonly queue = new TaskQueue();

  constructor(readonly devices: AudioDevices) {}

  /** Aborts the previous owner's signal and stops every device. The returned signal identifies the new owner. */
  acquireDevices(): AbortSignal {
    this.endedRecordingUrl = this.queue.enqueueTask(() => this.stopDevices());
    this.ownerController.abort();
    this.ownerController = new AbortController();
    return this.ownerController.signal;
  }

  /** One device that fails to stop must not keep the others running. */
  private async stopDevices(): Promise<string | null> {
    const { audioPlayer, speechSynthesizer, recorder, speechRecognizer } = this.devices;
    const [recording] = await Promise.allSettled([
      recorder.stop(),
      audioPlayer.stop(),
      speechSynthesizer.stop(),
      speechRecognizer.cancel(),
    ]);
    return recording.status === 'fulfilled' ? recording.value : null;
  }

  releaseDevices(ownerSignal: AbortSignal | undefined): void {
    if (ownerSignal && !ownerSignal.aborted) this.acquireDevices();
  }

  /** Runs command after all earlier ones have finished, unless ownerSignal has lost the devices by then. */
  runCommand<TResult>(
    ownerSignal: AbortSignal | undefined,
    command: (devices: AudioDevices) => Promise<TResult>,
  ): Promise<TResult | undefined> {
    return this.queue.enqueueTask(async () =>
      ownerSignal && !ownerSignal.aborted ? command(this.devices) : undefined,
    );
  }
}
