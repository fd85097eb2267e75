import type { ReactElement } from 'react';
import { TimerBadge } from '../../../../components/organisms';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import { EXAM_FORMATS, type TestName } from '../../../../domain/exams/formats';
import { useInitialLocalValueQuery, useStoreLocalValue } from '../../../../hooks/data/useLocalValue';

const STORE_INTERVAL_SECONDS = 3;

/** A test's countdown, which resumes where it was after the app is closed. */
export function TestTimer({
  attempt,
  test,
  onExpire,
}: {
  attempt: ExamAttempt;
  test: TestName;
  onExpire: () => void;
}): ReactElement | null {
  const key = `remainingSeconds:${attempt.id}:${test}` as const;
  const storedSeconds = useInitialLocalValueQuery(key).data;
  const storeSeconds = useStoreLocalValue(key);
  if (storedSeconds === undefined) return null;

  function handleTick(remainingSeconds: number): void {
    if (remainingSeconds % STORE_INTERVAL_SECONDS === 0) storeSeconds(remainingSeconds);
  }

  return (
    <TimerBadge
      initialSeconds={storedSeconds ?? EXAM_FORMATS[attempt.level].minutes[test] * 60}
      onTick={handleTick}
      onExpire={onExpire}
    />
  );
}
