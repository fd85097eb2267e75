import { sortBy } from 'es-toolkit';

export interface SystemVoice {
  id: string;
  /** A BCP 47 tag. Some Android engines separate its parts with an underscore. */
  language: string;
  isInstalled: boolean;
  isEnhanced: boolean;
}

/** Returns the installed es-ES voices, best first. Other Spanish voices are unusable because they have no /θ/. */
export function selectCastilianVoices(voices: SystemVoice[]): SystemVoice[] {
  const castilianVoices = voices.filter(voice => voice.isInstalled && /^es[-_]ES$/i.test(voice.language));
  // iOS lists its robotic Eloquence voices before the natural ones.
  return sortBy(castilianVoices, [
    voice => Number(!voice.isEnhanced),
    voice => Number(voice.id.includes('.eloquence.')),
  ]);
}
