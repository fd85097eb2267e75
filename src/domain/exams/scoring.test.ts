import { range } from 'es-toolkit';

import type { Level } from '../levels';
import type { ObjectiveTestName } from './formats';
import { listCriteria } from './ratingScales';
import { calculateExamResult, calculateGroupScores, calculateObjectiveScore, calculateRatedScore } from './scoring';

/** The score of test's group, with band 2 on every criterion of the group's other test. */
function calculateGroupScoreAtBand2(level: Level, test: ObjectiveTestName, correctCount: number) {
  const ratedTest = test === 'reading' ? 'writing' : 'speaking';
  const bands = Object.fromEntries(listCriteria(level, ratedTest).map(criterion => [criterion, 2]));
  return calculateGroupScores({
    [test]: calculateObjectiveScore(level, test, correctCount),
    [ratedTest]: calculateRatedScore(level, ratedTest, [bands, bands, bands, bands]),
  }).find(score => score !== undefined)!;
}

it('fails a total of 65 with one group at 25', () => {
  expect(calculateExamResult({ reading: 20, writing: 20, listening: 10, speaking: 15 })).toEqual({
    groupScores: [40, 25],
    totalScore: 65,
    missingScore: 5,
    isPass: false,
  });
});

it('passes with exactly 30 in each group', () => {
  expect(calculateExamResult({ reading: 40 / 3, writing: 50 / 3, listening: 15, speaking: 15 })?.isPass).toBe(true);
});

it.each([
  [16, 30],
  [15, 29.17],
])('scores %i of 30 B1 items with band 2 as %d', (correctCount, expectedScore) => {
  expect(calculateGroupScoreAtBand2('B1', 'reading', correctCount)).toBe(expectedScore);
});

it.each([
  ['A1', 'reading', 14],
  ['A1', 'listening', 14],
  ['A2', 'reading', 14],
  ['A2', 'listening', 14],
  ['B1', 'reading', 16],
  ['B1', 'listening', 16],
  ['B2', 'reading', 20],
  ['B2', 'listening', 16],
] as const)('with band 2, %s %s needs %i correct items', (level, test, expectedCount) => {
  expect(range(37).find(correctCount => calculateGroupScoreAtBand2(level, test, correctCount) >= 30)).toBe(
    expectedCount,
  );
});

it('weights the third A1 oral task at 45%', () => {
  expect(
    calculateRatedScore('A1', 'speaking', [{}, {}, { overall: 3, languageUse: 3, taskFulfilment: 3 }]),
  ).toBeCloseTo(11.25);
});
