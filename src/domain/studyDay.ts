import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

/** A local date as YYYY-MM-DD. A study day runs from 04:00 to 04:00, so a late night counts for the day before. */
export type StudyDay = string;

const DAY_START_HOUR = 4;

export function formatDay(date: Date): StudyDay {
  return formatISO(date, { representation: 'date' });
}

export function getStudyDay(time: number): StudyDay {
  const date = new Date(time);
  return formatDay(date.getHours() < DAY_START_HOUR ? addDays(date, -1) : date);
}

export function addStudyDays(day: StudyDay, dayCount: number): StudyDay {
  return formatDay(addDays(parseISO(day), dayCount));
}

/** Returns the first epoch millisecond after day. */
export function getStudyDayEnd(day: StudyDay): number {
  return setHours(addDays(parseISO(day), 1), DAY_START_HOUR).getTime();
}

export function countDaysBetween(firstDay: StudyDay, lastDay: StudyDay): number {
  return differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay));
}
