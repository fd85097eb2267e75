export const GAP_MARKER = '___';

export interface Passage {
  title?: string;
  /** A gapped text marks each gap with its one-based number in square brackets. */
  text: string;
}

export const VOICES = ['female', 'male'] as const;
export type Voice = (typeof VOICES)[number];

export interface ScriptLine {
  speaker: string;
  voice: Voice;
  text: string;
}

export interface Recording {
  audioKey: string;
  lines: ScriptLine[];
}

export interface Picture {
  /** SVG documents, shown side by side. */
  images: string[];
  /** A figure printed under the images, such as a price or a time. */
  caption?: string;
}

export interface ChoiceOption {
  title?: string;
  /** For an option with a picture, its description for screen readers. */
  text: string;
  picture?: Picture;
}

interface ExerciseBase {
  id: string;
  /** The Spanish instructions of the exam task that the exercise belongs to. */
  instructions?: string;
  explanation: string;
  /** The words of the passage or recording that justify the answer. */
  evidence?: string;
  grammarId?: string;
  passages?: Passage[];
  recording?: Recording;
}

export interface ChoiceExercise extends ExerciseBase {
  type: 'choice';
  prompt: string;
  /** For a gap in a passage, the words around it. */
  excerpt?: string;
  translation?: string;
  options: ChoiceOption[];
  answerIndex: number;
}

export interface ClozeExercise extends ExerciseBase {
  type: 'cloze';
  /** Contains GAP_MARKER once. */
  prompt: string;
  hint?: string;
  translation: string;
  answers: string[];
}

export interface OrderExercise extends ExerciseBase {
  type: 'order';
  translation: string;
  /** Every acceptable order of the same words. */
  answers: string[];
}

export type Exercise = ChoiceExercise | ClozeExercise | OrderExercise;
