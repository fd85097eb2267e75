import type { UseQueryResult } from '@tanstack/react-query';
import { countStreakDays } from '../../../../database/user/statistics';
import { countDaysBetween } from '../../../../domain/studyDay';
import { useIsPremium, useStudyLevel } from '../../../../hooks/access/useAccess';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useToday } from '../../../../hooks/app/useToday';
import { useUserDataQuery } from '../../../../hooks/data/useLocalQueries';
import { loadDailyPlan, type DailyPlan } from '../../../../services/study/dailyPlan';

export interface HomeData extends DailyPlan {
  streakDayCount: number;
  daysUntilExam: number | null;
}

export function useHomeQuery(): UseQueryResult<HomeData> {
  const today = useToday();
  const [examDay] = useSetting('examDay');
  const [dailyMinutes] = useSetting('dailyMinutes');
  const daysUntilExam = examDay !== null && examDay >= today ? countDaysBetween(today, examDay) : null;
  const parameters = { today, level: useStudyLevel(), isPremium: useIsPremium(), dailyMinutes, daysUntilExam };
  return useUserDataQuery(['home', parameters], async sources => ({
    ...(await loadDailyPlan(sources, parameters)),
    streakDayCount: await countStreakDays(sources.userDatabase, today),
    daysUntilExam,
  }));
}
