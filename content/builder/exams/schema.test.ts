import { parseYaml } from '../sources/parseYaml';
import { readTextFile } from '../sources/readTextFile';
import { examSourceSchema, type ExamSource } from './schema';

function listErrorMessages(changeExam: (exam: ExamSource) => unknown) {
  const filePath = 'content/exams/b1-exam-1.yaml';
  const exam = parseYaml(filePath, readTextFile(filePath), examSourceSchema).records[0]!;
  changeExam(exam);
  const changedText = JSON.stringify({ ...exam, location: undefined });
  return parseYaml(filePath, changedText, examSourceSchema)
    .errors.map(error => error.message)
    .join('\n');
}

it.each<[string, (exam: ExamSource) => unknown]>([
  ['expected 5 tasks; found 4', exam => exam.listening.pop()],
  ['expected 6 items; found 5', exam => exam.reading[1]!.items.pop()],
  ['must have 400–450 words; found 1', exam => (exam.reading[1]!.passages = [{ text: 'Corto.' }])],
  ['evidence must quote the input verbatim', exam => (exam.reading[1]!.items[0]!.evidence = 'frase inventada')],
  ['answerKey must be a key of pool', exam => (exam.reading[0]!.items[0]!.answerKey = 'missing')],
])('reports "%s"', (expectedMessage, changeExam) => {
  expect(listErrorMessages(changeExam)).toContain(expectedMessage);
});
