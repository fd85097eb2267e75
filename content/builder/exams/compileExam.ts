import { pick, zip } from 'es-toolkit';
import { EXAM_FORMATS, type ObjectiveTestName, type TaskFormat } from '../../../src/domain/exams/formats';
import type { ExamItem, ExamSummary, ExamTask, MockExam, WritingTask } from '../../../src/domain/exams/types';
import type { ChoiceOption, Recording, ScriptLine } from '../../../src/domain/exercises/types';
import { shuffleWithSeed } from '../../../src/domain/random';
import { createOptionShuffler } from '../questions/shuffleOptions';
import { renderIllustration } from './illustrations';
import type { ExamSource } from './schema';
import type { OptionSource, TaskSource } from './taskSchema';

function compileOption({ title, text, pictures, caption }: OptionSource): ChoiceOption {
  return { title, text, picture: pictures && { images: pictures.map(renderIllustration), caption } };
}

function compileRecording(audioKey: string, lines: ScriptLine[] | undefined): Recording | undefined {
  return lines && { audioKey, lines };
}

function compileTask(source: TaskSource, format: TaskFormat): Omit<ExamTask, 'test' | 'taskNumber'> {
  // The pool of an assign task names its texts or speakers, so it keeps their order.
  const pool = source.pool && (format.kind === 'assign' ? source.pool : shuffleWithSeed(source.pool, source.id));
  const shuffleOptions = createOptionShuffler(source.id, source.items.length);

  const items = source.items.map(({ answer, distractors = [], answerKey, passage, script, ...item }): ExamItem => ({
    ...item,
    type: 'choice',
    passages: passage && [passage],
    recording: compileRecording(item.id, script),
    ...(answer
      ? shuffleOptions({ answer: compileOption(answer), distractors: distractors.map(compileOption) })
      : { answerIndex: (pool ?? []).findIndex(option => option.key === answerKey) }),
  }));
  return {
    ...pick(source, ['id', 'instructions', 'passages']),
    ...pick(format, ['kind', 'genre']),
    recording: compileRecording(source.id, source.script),
    pool: pool?.map(compileOption),
    items,
  };
}

function compileTest(source: ExamSource, test: ObjectiveTestName): ExamTask[] {
  return zip(source[test], EXAM_FORMATS[source.level][test]).map(([task, format], index) => ({
    ...compileTask(task, format),
    test,
    taskNumber: index + 1,
  }));
}

function compileWritingTest(source: ExamSource): WritingTask[] {
  return zip(source.writing, EXAM_FORMATS[source.level].writing).map(([task, format], taskIndex) => ({
    id: task.id,
    taskNumber: taskIndex + 1,
    words: format.words,
    prompts: task.prompts.map(({ script, ...prompt }, promptIndex) => ({
      ...prompt,
      recording: compileRecording(`${task.id}-${promptIndex + 1}`, script),
    })),
  }));
}

export function compileExam(source: ExamSource): MockExam {
  return {
    ...pick(source, ['id', 'level', 'examNumber', 'oralCardIds']),
    reading: compileTest(source, 'reading'),
    listening: compileTest(source, 'listening'),
    writing: compileWritingTest(source),
  };
}

export function summarizeExam(exam: MockExam): ExamSummary {
  return {
    ...pick(exam, ['id', 'level', 'examNumber']),
    tasks: [...exam.reading, ...exam.listening].map(task => pick(task, ['id', 'test', 'taskNumber', 'genre'])),
    writing: exam.writing.map(task => pick(task, ['id', 'taskNumber'])),
  };
}
