import { readDocument } from '../../../test/content';
import { listExamQuestions } from './taskQuestions';

it('gives a gap question the words around its gap', async () => {
  const exam = await readDocument('mock_exam', 'b1-exam-1');
  const task = { ...exam.reading[4]!, passages: [{ text: 'Hola, [1].\n\nEspero que [2] bien.' }] };

  const [, secondQuestion] = listExamQuestions({ ...exam, reading: [task] });

  expect(secondQuestion?.exercise.excerpt).toBe('… Hola, [1]. Espero que ___ bien. …');
});
