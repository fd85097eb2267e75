const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

export const AUDIO_SOURCE_PREFERENCES = ['automatic', 'systemVoice', 'pack'] as const;
export type AudioSourcePreference = (typeof AUDIO_SOURCE_PREFERENCES)[number];

export interface TimeRange {
  startMs: number;
  endMs: number;
}

interface AvailableSources {
  clip: { isRecorded: boolean } | undefined;
  hasSystemVoice: boolean;
  /** True for a reading or an exam recording, where seeking needs a file. */
  isLongForm: boolean;
}

/** The automatic order is a recorded clip, the phone's voice, a synthesized clip. Returns null if none exists. */
export function selectAudioSource(
  { clip, hasSystemVoice, isLongForm }: AvailableSources,
  preference: AudioSourcePreference,
): 'pack' | 'systemVoice' | null {
  if (!clip) return hasSystemVoice ? 'systemVoice' : null;
  if (!hasSystemVoice) return 'pack';
  if (preference !== 'automatic') return preference;
  return clip.isRecorded || isLongForm ? 'pack' : 'systemVoice';
}

export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? PLAYBACK_RATES[0];
}

// A player can report a position slightly before the one that it was asked to seek to.
const SEEK_TOLERANCE_MS = 50;

/** Returns the index of the sentence at positionMs. The pause after a sentence belongs to it. */
export function findSentenceIndex(sentences: TimeRange[], positionMs: number): number {
  return Math.max(0, sentences.filter(sentence => sentence.startMs <= positionMs + SEEK_TOLERANCE_MS).length - 1);
}
