import type { UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { listMistakes } from '../../database/user/progress';
import { canOpenMistake, getMistakeGroupKey, type Mistake } from '../../domain/study/mistakes';
import type { Question } from '../../domain/study/questions';
import { useIsPremium } from '../../hooks/access/useAccess';
import { useToday } from '../../hooks/app/useToday';
import { useSnapshotQuery, useUserDataQuery } from '../../hooks/data/useLocalQueries';
import { loadMistakeQuestions } from '../../services/study/mistakeQuestions';

/** Leaves out the mistakes of locked levels. */
export function useMistakesQuery(): UseQueryResult<Mistake[]> {
  const isPremium = useIsPremium();
  return useUserDataQuery(['mistakes', isPremium], async ({ userDatabase }) =>
    (await listMistakes(userDatabase)).filter(mistake => canOpenMistake(mistake, isPremium)),
  );
}

/** Mistakes that were already answered correctly today come last, because another correct answer would not count. */
export function useMistakeQuestionsQuery(
  groupKey: string | undefined,
  questionCount: number,
): UseQueryResult<Question[]> {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const today = useToday();
  return useSnapshotQuery([isPremium], async ({ content, userDatabase }) => {
    const mistakes = (await listMistakes(userDatabase)).filter(
      mistake =>
        canOpenMistake(mistake, isPremium) &&
        (groupKey === undefined || getMistakeGroupKey(mistake.source) === groupKey),
    );
    return loadMistakeQuestions(
      content,
      sortBy(mistakes, [mistake => Number(mistake.correctDay === today)]).slice(0, questionCount),
      t,
    );
  });
}
