import { uniq } from 'es-toolkit';
import { removeAccents } from '../spanish/text';
import type { WordResult } from './scoreTranscript';
import { createSoundKey } from './spokenWords';

/** The contrasts that speakers of Chinese usually find difficult. */
export const DIFFICULTIES = ['liquids', 'pb', 'td', 'kg', 'zs', 'stress'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const MINIMAL_PAIRS: Record<Difficulty, [string, string][]> = {
  liquids: [
    ['pero', 'perro'],
    ['caro', 'carro'],
    ['pelo', 'pero'],
    ['cero', 'cerro'],
    ['mal', 'mar'],
    ['ahora', 'ahorra'],
  ],
  pb: [
    ['peso', 'beso'],
    ['pino', 'vino'],
    ['paño', 'baño'],
    ['poca', 'boca'],
    ['pista', 'vista'],
    ['prisa', 'brisa'],
  ],
  td: [
    ['tía', 'día'],
    ['tos', 'dos'],
    ['nata', 'nada'],
    ['tomar', 'domar'],
    ['moto', 'modo'],
    ['cuatro', 'cuadro'],
  ],
  kg: [
    ['coma', 'goma'],
    ['casa', 'gasa'],
    ['col', 'gol'],
    ['cana', 'gana'],
    ['vaca', 'vaga'],
    ['manco', 'mango'],
  ],
  zs: [
    ['caza', 'casa'],
    ['cocer', 'coser'],
    ['taza', 'tasa'],
    ['cierra', 'sierra'],
    ['vez', 'ves'],
    ['abrazar', 'abrasar'],
  ],
  stress: [
    ['hablo', 'habló'],
    ['papa', 'papá'],
    ['esta', 'está'],
    ['bebe', 'bebé'],
    ['término', 'terminó'],
    ['público', 'publicó'],
  ],
};

/** Each function removes its contrast from a sound key. */
const CONTRAST_REMOVERS: Record<Difficulty, (soundKey: string) => string> = {
  liquids: key => key.replace(/[Rl]/g, 'r'),
  pb: key => key.replace(/b/g, 'p'),
  td: key => key.replace(/d/g, 't'),
  kg: key => key.replace(/g/g, 'k'),
  zs: key => key.replace(/z/g, 's'),
  stress: removeAccents,
};

/** Returns each difficulty that alone explains one of the substituted words. */
export function findDifficulties(words: WordResult[]): Difficulty[] {
  return uniq(
    words.flatMap(result => {
      if (result.status !== 'substituted') return [];
      return DIFFICULTIES.filter(difficulty => {
        const removeContrast = CONTRAST_REMOVERS[difficulty];
        return removeContrast(createSoundKey(result.word)) === removeContrast(createSoundKey(result.heardWord));
      });
    }),
  );
}
