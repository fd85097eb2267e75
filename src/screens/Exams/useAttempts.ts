import type { UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../../components/molecules';

import { getAttempt, listAttempts } from '../../database/user/progress';
import type { ExamAttempt } from '../../domain/exams/attempt';
import type { MockExam } from '../../domain/exams/types';
import type { Level } from '../../domain/levels';
import { useDocumentQuery } from '../../hooks/data/useDocuments';
import { useUserDataQuery } from '../../hooks/data/useLocalQueries';

export interface AttemptProps {
  exam: MockExam;
  attempt: ExamAttempt;
}

export function useAttemptsQuery(level: Level): UseQueryResult<ExamAttempt[]> {
  return useUserDataQuery(['attempts', level], ({ userDatabase }) => listAttempts(userDatabase, level));
}

/** The exam is a separate query, so that storing an answer does not read it again. */
export function useAttemptQuery(attemptId: string): QueryState<AttemptProps & { level: Level }> {
  const attemptQuery = useUserDataQuery(['attempt', attemptId], ({ userDatabase }) =>
    getAttempt(userDatabase, attemptId),
  );
  const attempt = attemptQuery.data;
  const examQuery = useDocumentQuery('mock_exam', attempt?.examId);
  const { error, isPaused, refetch } = attempt ? examQuery : attemptQuery;
  return {
    error,
    isPaused,
    refetch,
    data: attempt && examQuery.data && { attempt, exam: examQuery.data, level: attempt.level },
  };
}
