import type { IconName } from '../components/atoms';
import type { Level } from '../domain/levels';
import type { Tone } from './colors';

/** The icon and tone that mark an activity everywhere in the app. */
export const ACTIVITY_STYLES = {
  vocabulary: { icon: 'word', tone: 'teal' },
  newWords: { icon: 'word', tone: 'teal' },
  review: { icon: 'cards', tone: 'lime' },
  grammar: { icon: 'puzzle', tone: 'pink' },
  conjugation: { icon: 'repeat', tone: 'purple' },
  reading: { icon: 'book', tone: 'orange' },
  listening: { icon: 'headphones', tone: 'purple' },
  writing: { icon: 'pen', tone: 'green' },
  speaking: { icon: 'microphone', tone: 'blue' },
  dictionary: { icon: 'search', tone: 'green' },
  examTask: { icon: 'exam', tone: 'blue' },
  mistakes: { icon: 'notebook', tone: 'red' },
  correction: { icon: 'sparkles', tone: 'purple' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export const LEVEL_TONES: Record<Level, Tone> = { A1: 'green', A2: 'teal', B1: 'blue', B2: 'purple' };
