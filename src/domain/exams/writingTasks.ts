import type { MockExam, WritingPrompt, WritingTask } from './types';

export function getWritingTask(exam: MockExam, taskId: string): WritingTask {
  const task = exam.writing.find(({ id }) => id === taskId);
  if (!task) throw new RangeError(`exam "${exam.id}" has no writing task with id "${taskId}"`);
  return task;
}

export function getWritingPrompt(task: WritingTask, promptIndex: number): WritingPrompt {
  const prompt = task.prompts[promptIndex];
  if (!prompt) throw new RangeError(`task "${task.id}" has no prompt at promptIndex ${promptIndex}`);
  return prompt;
}
