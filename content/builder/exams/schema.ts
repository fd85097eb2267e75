import { z } from 'zod';
import { EXAM_FORMATS, OBJECTIVE_TESTS } from '../../../src/domain/exams/formats';
import { LEVELS } from '../../../src/domain/levels';
import { ORAL_TASK_FORMATS } from '../../../src/domain/speaking/oralTasks';
import type { SourceLocation } from '../sources/sourceError';
import { slugSchema } from '../sources/textSchemas';
import { checkCount, checkTaskFormat, checkWritingTaskFormat } from './checkFormat';
import { taskSchema, writingTaskSchema } from './taskSchema';

export const examSourceSchema = z
  .strictObject({
    id: slugSchema,
    level: z.enum(LEVELS),
    examNumber: z.int().positive(),
    oralCardIds: z.array(slugSchema),
    reading: z.array(taskSchema),
    listening: z.array(taskSchema),
    writing: z.array(writingTaskSchema),
  })
  .superRefine((exam, context) => {
    const addIssues = (path: PropertyKey[], messages: string[]): void => {
      for (const message of messages) context.addIssue({ code: 'custom', path, message });
    };
    const examFormat = EXAM_FORMATS[exam.level];

    addIssues(['oralCardIds'], checkCount('cards', exam.oralCardIds.length, ORAL_TASK_FORMATS[exam.level].length));
    for (const test of [...OBJECTIVE_TESTS, 'writing'] as const) {
      addIssues([test], checkCount('tasks', exam[test].length, examFormat[test].length));
    }
    for (const test of OBJECTIVE_TESTS) {
      for (const [index, format] of examFormat[test].entries()) {
        const task = exam[test][index];
        if (task) addIssues([test, index], checkTaskFormat(task, test, format));
      }
    }
    for (const [index, format] of examFormat.writing.entries()) {
      const task = exam.writing[index];
      if (task) addIssues(['writing', index], checkWritingTaskFormat(task, format));
    }
  });

export type ExamSource = z.infer<typeof examSourceSchema> & { location: SourceLocation };
