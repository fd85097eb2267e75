import { suggestLevel } from './placement';

const PASSED_LEVEL = [true, true, false, true, true];
const FAILED_LEVEL = [true, false, false, true, true];

it('suggests the first level with fewer than 4 of 5 correct', () => {
  expect(suggestLevel([...PASSED_LEVEL, ...FAILED_LEVEL])).toBe('A2');
});

it('continues after a passed level', () => {
  expect(suggestLevel(PASSED_LEVEL)).toBeUndefined();
});

it('suggests B2 when every level is passed', () => {
  expect(suggestLevel(Array<boolean>(20).fill(true))).toBe('B2');
});
