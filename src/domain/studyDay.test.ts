import { getStudyDay, getStudyDayEnd } from './studyDay';

it.each([
  ['2027-01-10T03:59:59+08:00', '2027-01-09'],
  ['2027-01-10T04:00:00+08:00', '2027-01-10'],
])('assigns %s to the study day %s', (time, expectedDay) => {
  expect(getStudyDay(Date.parse(time))).toBe(expectedDay);
});

it('ends a study day at 04:00 on the next date', () => {
  expect(getStudyDayEnd('2026-12-31')).toBe(Date.parse('2027-01-01T04:00:00+08:00'));
});
