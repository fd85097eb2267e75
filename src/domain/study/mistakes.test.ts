import { millisecondsInDay } from 'date-fns/constants';

import { createLog } from '../../../test/studyEvents';
import { computeMistake } from './mistakes';

const SOURCE = { kind: 'grammar', level: 'A1', grammarId: 'gustar' } as const;

function isInNotebook(...answers: [dayNumber: number, isCorrect: boolean][]) {
  const events = createLog(
    answers.map(([dayNumber, isCorrect]) => ({
      subjectId: 'question',
      occurredAt: dayNumber * millisecondsInDay,
      data: { type: 'questionAnswered', source: SOURCE, response: 0, isCorrect },
    })),
  );
  return computeMistake(events) !== null;
}

it('ignores a question that was never missed', () => {
  expect(isInNotebook([1, true])).toBe(false);
});

it('keeps a mistake after two correct answers on one day', () => {
  expect(isInNotebook([1, false], [1, true], [1, true])).toBe(true);
});

it('removes a mistake after correct answers on two days', () => {
  expect(isInNotebook([1, false], [1, true], [2, true])).toBe(false);
});

it('restarts the count after another incorrect answer', () => {
  expect(isInNotebook([1, false], [1, true], [2, false], [2, true])).toBe(true);
});
