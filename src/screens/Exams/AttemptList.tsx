import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Column, IconButton, IconTile } from '../../components/atoms';
import { ListCard, ListRow, SectionHeader } from '../../components/molecules';
import { useRequestConfirmation } from '../../context/ConfirmationContext';
import { getCurrentTest, type ExamAttempt } from '../../domain/exams/attempt';
import { calculateExamResult, calculateTestScores, MAX_TEST_SCORE } from '../../domain/exams/scoring';
import { useAppendEvents } from '../../hooks/data/useAppendEvents';
import { useFormatDate } from '../../i18n/useFormatDate';
import { useAppNavigation } from '../../navigation/types';
import { ACTIVITY_STYLES } from '../../theme/activities';

function AttemptOutcome({ attempt }: { attempt: ExamAttempt }): ReactElement {
  const { t } = useTranslation();
  const testScores = calculateTestScores(attempt);
  const scores = attempt.tests.map(test => testScores[test]);
  const result = calculateExamResult(testScores);
  if (getCurrentTest(attempt)) return <Badge tone="orange" label={t('common.inProgress')} />;
  if (!scores.every(score => score !== undefined)) return <Badge tone="purple" label={t('results.unrated')} />;
  return (
    <Column align="flex-end">
      <AppText weight="bold">{`${sum(scores).toFixed(1)} / ${scores.length * MAX_TEST_SCORE}`}</AppText>
      {result && <Badge tone={result.isPass ? 'green' : 'red'} label={result.isPass ? 'APTO' : 'NO APTO'} />}
    </Column>
  );
}

/** Renders nothing without attempts. */
export function AttemptList({ title, attempts }: { title: string; attempts: ExamAttempt[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDate = useFormatDate();
  const appendEvents = useAppendEvents();
  const requestConfirmation = useRequestConfirmation();
  if (attempts.length === 0) return null;

  const confirmDiscard = (attemptId: string): void =>
    requestConfirmation({
      title: t('exams.discard'),
      message: t('exams.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => appendEvents.mutate([{ subjectId: attemptId, data: { type: 'attemptDiscarded' } }]),
    });

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {attempts.map(attempt => {
          const singleTest = attempt.tests.length === 1 ? attempt.tests[0] : undefined;
          return (
            <ListRow
              key={attempt.id}
              leading={<IconTile {...ACTIVITY_STYLES[singleTest ?? 'examTask']} />}
              title={t('exams.examTitle', { level: attempt.level, number: attempt.examNumber })}
              subtitle={`${singleTest ? t(`activities.${singleTest}`) : t('exams.wholeExam')} · ${formatDate(attempt.startedAt, 'monthAndDay')}`}
              detail={<AttemptOutcome attempt={attempt} />}
              action={
                getCurrentTest(attempt) && (
                  <IconButton icon="trash" label={t('exams.discard')} onPress={() => confirmDiscard(attempt.id)} />
                )
              }
              onPress={() => navigation.navigate('ExamAttempt', { attemptId: attempt.id })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
