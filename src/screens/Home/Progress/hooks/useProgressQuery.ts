import type { UseQueryResult } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';
import type { SqlDatabase } from '../../../../database/types';
import { listAttempts } from '../../../../database/user/progress';
import {
  countActivityByDay,
  countStreakDays,
  countWordsByState,
  getReviewAccuracy,
  type WordStateCounts,
} from '../../../../database/user/statistics';
import { countDueItems } from '../../../../database/user/wordBook';
import { listGroupScoreHistory, type GroupScorePoint } from '../../../../domain/exams/scoreHistory';
import { LEVELS, type Level } from '../../../../domain/levels';
import type { LevelProgress } from '../../../../domain/plan/levelProgress';
import { addStudyDays, type StudyDay } from '../../../../domain/studyDay';
import { useToday } from '../../../../hooks/app/useToday';
import { useUserDataQuery } from '../../../../hooks/data/useLocalQueries';
import { loadLevelProgress } from '../../../../services/study/dailyPlan';

export const HEATMAP_WEEK_COUNT = 16;
export const ACCURACY_DAY_COUNT = 30;
const FORECAST_DAY_COUNT = 7;

export interface DayCount {
  day: StudyDay;
  count: number;
}

interface ProgressData {
  streakDayCount: number;
  reviewAccuracy: number | null;
  wordCounts: WordStateCounts;
  /** From a Sunday up to today. */
  activity: DayCount[];
  forecast: DayCount[];
  levels: LevelProgress[];
  scoreHistory: GroupScorePoint[];
}

async function loadActivity(database: SqlDatabase, today: StudyDay): Promise<DayCount[]> {
  const pastDayCount = (HEATMAP_WEEK_COUNT - 1) * 7 + parseISO(today).getDay();
  const countsByDay = await countActivityByDay(database, addStudyDays(today, -pastDayCount));
  return range(-pastDayCount, 1)
    .map(offset => addStudyDays(today, offset))
    .map(day => ({ day, count: countsByDay[day] ?? 0 }));
}

async function loadForecast(database: SqlDatabase, today: StudyDay): Promise<DayCount[]> {
  const days = range(FORECAST_DAY_COUNT).map(offset => addStudyDays(today, offset));
  const cumulativeCounts = await Promise.all(days.map(day => countDueItems(database, day)));
  return days.map((day, index) => ({
    day,
    count: (cumulativeCounts[index] ?? 0) - (cumulativeCounts[index - 1] ?? 0),
  }));
}

export function useProgressQuery(examLevel: Level): UseQueryResult<ProgressData> {
  const today = useToday();
  return useUserDataQuery(['progress', today, examLevel], async sources => {
    const { userDatabase } = sources;
    return {
      streakDayCount: await countStreakDays(userDatabase, today),
      reviewAccuracy: await getReviewAccuracy(userDatabase, today, ACCURACY_DAY_COUNT),
      wordCounts: await countWordsByState(userDatabase),
      activity: await loadActivity(userDatabase, today),
      forecast: await loadForecast(userDatabase, today),
      levels: await Promise.all(LEVELS.map(level => loadLevelProgress(sources, level))),
      scoreHistory: listGroupScoreHistory(await listAttempts(userDatabase, examLevel)),
    };
  });
}
