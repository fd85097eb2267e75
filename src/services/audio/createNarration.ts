import { selectAudioSource } from '../../domain/audio/playback';
import { selectCastilianVoices } from '../../domain/audio/voices';
import type { Level } from '../../domain/levels';
import type { Track } from '../interfaces/audio';
import type { AppRuntime } from '../runtime';
import { FileNarration } from './fileNarration';
import type { Narration } from './narration';
import { VoiceNarration, type NarrationLine } from './voiceNarration';

export interface NarrationRequest {
  lines: NarrationLine[];
  /** The pack clip with the same text, if the content has one. sentenceIndex selects one sentence of it. */
  clip?: { level: Level | null; audioKey: string; sentenceIndex?: number };
  /** Given for long-form audio, and shown on the lock screen. */
  title?: string;
}

/** Returns null if there is neither a downloaded clip nor an installed es-ES voice. */
export async function createNarration(runtime: AppRuntime, request: NarrationRequest): Promise<Narration | null> {
  const { audio, packs, packReader, services, store } = runtime;
  const installedPack = request.clip?.level ? packs.states.getValue()[request.clip.level].installedPack : undefined;
  const clip = installedPack && request.clip && (await packReader.findClip(installedPack.path, request.clip.audioKey));
  const [voice] = selectCastilianVoices(await services.speechSynthesizer.listVoices());

  const source = selectAudioSource(
    { clip, hasSystemVoice: voice !== undefined, isLongForm: request.title !== undefined },
    store.getState().settings.audioSourcePreference,
  );
  if (source === 'pack' && clip) {
    const title = request.title ?? request.lines[0]?.text ?? '';
    const excerpt = clip.sentences[request.clip?.sentenceIndex ?? -1];
    const prepareTrack = async (): Promise<Track> => ({ url: await packReader.extractClip(clip), title });
    return new FileNarration(audio, prepareTrack, excerpt ? [excerpt] : clip.sentences, excerpt?.endMs);
  }
  return voice ? new VoiceNarration(audio, request.lines, voice.id) : null;
}
