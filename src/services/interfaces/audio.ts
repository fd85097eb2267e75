import type { SystemVoice } from '../../domain/audio/voices';

export interface Track {
  url: string;
  /** Shown on the lock screen. */
  title: string;
}

export type PlayerEvent =
  { type: 'playing' | 'paused' | 'ended' | 'failed' } | { type: 'progress'; positionMs: number; durationMs: number };

/** In these four interfaces, pause, stop and cancel do nothing if the device is idle. */
export interface AudioPlayer {
  /** Replaces the track and the listener of the previous call. */
  load: (track: Track, onEvent: (event: PlayerEvent) => void) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  /** Like pause, but the lock screen and a headset can no longer resume the track. */
  stop: () => Promise<void>;
  seekTo: (positionMs: number) => Promise<void>;
  setRate: (rate: number) => Promise<void>;
}

export interface Utterance {
  text: string;
  voiceId: string;
  /** 1 is normal, for rate and for pitch. */
  rate: number;
  pitch: number;
}

export interface SpeechSynthesizer {
  listVoices: () => Promise<SystemVoice[]>;
  /** Resolves when the utterance ends or is stopped. */
  speak: (utterance: Utterance) => Promise<void>;
  stop: () => Promise<void>;
  /** Absent where the platform has no such screen to open. */
  openVoiceInstaller?: () => Promise<void>;
}

export interface Recorder {
  start: () => Promise<void>;
  /** Returns the URL of the recording, or null if none was in progress. */
  stop: () => Promise<string | null>;
}

export type RecognitionFailure = 'noSpeech' | 'permissionDenied' | 'unavailable' | 'transient';

export interface RecognitionListener {
  /** Receives the whole text of the attempt so far. */
  onTranscript: (transcript: string) => void;
  /** Called once, after the final transcript. The platform can end an attempt at any pause. */
  onEnd: (failure?: RecognitionFailure) => void;
}

/** Recognizes es-ES speech. */
export interface SpeechRecognizer {
  start: (listener: RecognitionListener) => Promise<void>;
  /** Asks for the final transcript. */
  stop: () => Promise<void>;
  /** Ends the attempt without calling its listener again. */
  cancel: () => Promise<void>;
}
