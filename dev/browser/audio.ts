import type { AudioPlayer, PlayerEvent, Recorder } from '../../src/services/interfaces/audio';

export function createBrowserAudioPlayer(): AudioPlayer {
  const element = document.body.appendChild(new Audio());
  let emitEvent: ((event: PlayerEvent) => void) | undefined;
  element.onplaying = () => emitEvent?.({ type: 'playing' });
  element.onpause = () => emitEvent?.({ type: 'paused' });
  element.onended = () => emitEvent?.({ type: 'ended' });
  element.onerror = () => emitEvent?.({ type: 'failed' });
  element.ontimeupdate = () =>
    emitEvent?.({
      type: 'progress',
      positionMs: element.currentTime * 1000,
      durationMs: Number.isFinite(element.duration) ? element.duration * 1000 : 0,
    });

  return {
    load: async ({ url }, onEvent) => {
      emitEvent = onEvent;
      element.src = url;
    },
    play: () => element.play(),
    pause: async () => element.pause(),
    stop: async () => element.pause(),
    seekTo: async positionMs => {
      element.currentTime = positionMs / 1000;
    },
    setRate: async rate => {
      element.playbackRate = rate;
    },
  };
}

export function createBrowserRecorder(): Recorder {
  let mediaRecorder: MediaRecorder | undefined;
  return {
    start: async () => {
      mediaRecorder = new MediaRecorder(await navigator.mediaDevices.getUserMedia({ audio: true }));
      mediaRecorder.start();
    },
    stop: () =>
      new Promise(resolve => {
        if (mediaRecorder?.state !== 'recording') return resolve(null);
        mediaRecorder.ondataavailable = event => resolve(URL.createObjectURL(event.data));
        mediaRecorder.stop();
        for (const track of mediaRecorder.stream.getTracks()) track.stop();
      }),
  };
}
