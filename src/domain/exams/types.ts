import type { ChoiceExercise, ChoiceOption, Passage, Recording } from '../exercises/types';
import type { TranslatedText } from '../lessons';
import type { Level } from '../levels';
import type { Chart } from '../speaking/oralTasks';
import type { ObjectiveTestName, TaskGenre, TaskKind, WordRange } from './formats';

/** An item without options uses its task's pool. listTaskQuestions adds what the task's items share. */
export type ExamItem = Omit<ChoiceExercise, 'options'> & { options?: ChoiceOption[] };

export interface ExamTaskSummary {
  id: string;
  test: ObjectiveTestName;
  taskNumber: number;
  genre: TaskGenre;
}

export interface ExamTask extends ExamTaskSummary {
  kind: TaskKind;
  instructions: string;
  passages?: Passage[];
  recording?: Recording;
  pool?: ChoiceOption[];
  items: ExamItem[];
}

export interface WritingPrompt {
  instructions: TranslatedText;
  passage?: Passage;
  recording?: Recording;
  chart?: Chart;
  requiredPoints: TranslatedText[];
  modelAnswer: string;
}

export interface WritingTask {
  id: string;
  taskNumber: number;
  words: WordRange;
  prompts: WritingPrompt[];
}

export interface ExamSummary {
  id: string;
  level: Level;
  examNumber: number;
  tasks: ExamTaskSummary[];
  writing: Pick<WritingTask, 'id' | 'taskNumber'>[];
}

export interface MockExam extends Omit<ExamSummary, 'tasks'>, Record<ObjectiveTestName, ExamTask[]> {
  writing: WritingTask[];
  oralCardIds: string[];
}
