import type { ObjectiveTestName, TaskFormat, WritingTaskFormat } from '../../../src/domain/exams/formats';
import type { ScriptLine } from '../../../src/domain/exercises/types';
import { isQuotedFrom } from '../questions/evidence';
import { hasDistinctOptions } from '../questions/shuffleOptions';
import { checkWordCount } from '../sources/checkWordCount';
import type { ItemSource, OptionSource, TaskSource, WritingTaskSource } from './taskSchema';

const GAP_PATTERN = /\[(\d+)\]/g;

export function checkCount(name: string, actualCount: number, expectedCount: number): string[] {
  return actualCount === expectedCount ? [] : [`expected ${expectedCount} ${name}; found ${actualCount}`];
}

function findAnswer(task: TaskSource, item: ItemSource | undefined): OptionSource | undefined {
  return task.pool ? task.pool.find(option => option.key === item?.answerKey) : item?.answer;
}

function listScriptText(script: ScriptLine[] | undefined): string[] {
  return script ? [script.map(line => line.text).join(' ')] : [];
}

/** Returns the texts that the candidate reads or hears, with each gap filled by its answer. */
function listInputTexts(task: TaskSource, test: ObjectiveTestName, { input }: TaskFormat): string[] {
  if (input === 'pool') return (task.pool ?? []).map(option => option.text);
  if (input === 'item') {
    return task.items.flatMap(item =>
      test === 'listening' ? listScriptText(item.script) : (item.passage?.text ?? []),
    );
  }
  if (test === 'listening') return listScriptText(task.script);
  return (task.passages ?? []).map(({ text }) =>
    text.replace(
      GAP_PATTERN,
      (gap, gapNumber: string) => findAnswer(task, task.items[Number(gapNumber) - 1])?.text ?? gap,
    ),
  );
}

function checkItem(task: TaskSource, item: ItemSource, format: TaskFormat, inputText: string): string[] {
  const messages: string[] = [];
  if (!findAnswer(task, item)) messages.push(task.pool ? 'answerKey must be a key of pool' : 'answer is required');
  if (!task.pool && !hasDistinctOptions({ answer: item.answer, distractors: item.distractors ?? [] })) {
    messages.push('answer and two distractors must all differ');
  }
  if (!isQuotedFrom(inputText, item.evidence)) messages.push('evidence must quote the input verbatim');
  if (format.kind === 'gapChoice' && !item.grammarId) messages.push('grammarId is required');
  return messages.map(message => `item ${item.id}: ${message}`);
}

function checkGaps(task: TaskSource, format: TaskFormat): string[] {
  if (format.kind !== 'gapChoice' && format.kind !== 'gapMatch') return [];
  const gaps = (task.passages?.[0]?.text.match(GAP_PATTERN) ?? []).join('');
  const expectedGaps = task.items.map((_item, index) => `[${index + 1}]`).join('');
  return gaps === expectedGaps ? [] : [`expected the gaps ${expectedGaps}; found ${gaps}`];
}

/** Returns a message for each difference between task and its official format. */
export function checkTaskFormat(task: TaskSource, test: ObjectiveTestName, format: TaskFormat): string[] {
  const inputTexts = listInputTexts(task, test, format);
  const expectedTextCount = { task: format.textCount ?? 1, item: format.itemCount, pool: format.poolSize ?? 0 }[
    format.input
  ];
  const pictureItems = task.items.filter(item =>
    (task.pool ?? [item.answer, ...(item.distractors ?? [])]).every(option => option?.pictures),
  );
  const forbidsReuse = format.kind === 'match' || format.kind === 'gapMatch';
  const distinctKeyCount = new Set(task.items.map(item => item.answerKey)).size;
  return [
    ...checkCount('items', task.items.length, format.itemCount),
    ...checkCount('pool options', task.pool?.length ?? 0, format.poolSize ?? 0),
    ...checkCount(`input texts in the ${format.input}`, inputTexts.length, expectedTextCount),
    ...checkCount('items with picture options', pictureItems.length, format.pictureItemCount ?? 0),
    ...(forbidsReuse ? checkCount('distinct answer keys', distinctKeyCount, task.items.length) : []),
    ...checkGaps(task, format),
    ...inputTexts.flatMap(text => checkWordCount(text, format.words)),
    ...task.items.flatMap(item => checkItem(task, item, format, inputTexts.join(' '))),
  ];
}

export function checkWritingTaskFormat(task: WritingTaskSource, format: WritingTaskFormat): string[] {
  return [
    ...checkCount('prompts', task.prompts.length, format.promptCount),
    ...task.prompts.flatMap(prompt => checkWordCount(prompt.modelAnswer, format.words)),
  ];
}
