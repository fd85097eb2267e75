import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile } from '../../../../components/atoms';
import { ListCard, ListRow, SectionHeader } from '../../../../components/molecules';
import { Screen } from '../../../../components/templates';
import { countCorrectItems } from '../../../../domain/exams/scoring';
import { countWords } from '../../../../domain/spanish/text';
import { formatExamTaskTitle, formatWritingTaskTitle } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';
import { ACTIVITY_STYLES } from '../../../../theme/activities';
import type { AttemptProps } from '../../useAttempts';
import { GroupCards } from './GroupCards';
import { OralTaskCards } from './OralTaskCards';
import { RatingBadge } from './RatingBadge';
import { ResultHero } from './ResultHero';

const WEAKEST_TASK_COUNT = 3;

export function AttemptResult({ exam, attempt }: AttemptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const taskResults = [...exam.reading, ...exam.listening]
    .filter(task => attempt.tests.includes(task.test))
    .map(task => ({ task, correctCount: countCorrectItems([task], attempt.answers), total: task.items.length }));
  const imperfectResults = taskResults.filter(({ correctCount, total }) => correctCount < total);
  const weakestResults = sortBy(imperfectResults, [({ correctCount, total }) => correctCount / total]).slice(
    0,
    WEAKEST_TASK_COUNT,
  );

  return (
    <Screen
      title={t('exams.examTitle', { level: exam.level, number: exam.examNumber })}
      backIcon="close"
      footer={
        taskResults.length > 0 && (
          <Button
            label={t('results.review')}
            onPress={() => navigation.navigate('ItemReview', { attemptId: attempt.id })}
          />
        )
      }
    >
      <ResultHero attempt={attempt} />
      <GroupCards attempt={attempt} />
      {attempt.tests.includes('writing') && (
        <>
          <SectionHeader title={t('exams.tests.writing')} />
          <ListCard>
            {exam.writing.map(({ id: taskId, taskNumber }) => {
              const rating = attempt.ratings.writing[taskNumber];
              return (
                <ListRow
                  key={taskId}
                  leading={<IconTile {...ACTIVITY_STYLES.writing} />}
                  title={formatWritingTaskTitle(t, { taskNumber })}
                  subtitle={t('writing.length', { count: countWords(attempt.writings[taskId]?.text ?? '') })}
                  detail={<RatingBadge rating={rating} />}
                  onPress={() => navigation.navigate('WritingRating', { attemptId: attempt.id, taskId })}
                />
              );
            })}
          </ListCard>
        </>
      )}
      {weakestResults.length > 0 && (
        <>
          <SectionHeader title={t('results.weakest')} />
          <ListCard>
            {weakestResults.map(({ task, correctCount, total }) => (
              <ListRow
                key={task.id}
                leading={<IconTile {...ACTIVITY_STYLES[task.test]} />}
                title={formatExamTaskTitle(t, task)}
                subtitle={t('results.correctCount', { correctCount, total })}
                onPress={() => navigation.navigate('TaskPractice', { examId: exam.id, taskId: task.id })}
              />
            ))}
          </ListCard>
        </>
      )}
      {attempt.tests.includes('speaking') && (
        <>
          <SectionHeader title={t('exams.tests.speaking')} />
          <OralTaskCards exam={exam} attempt={attempt} />
        </>
      )}
      <AppText variant="caption" color="neutral" isCentered>
        {t('results.disclaimer')}
      </AppText>
    </Screen>
  );
}
