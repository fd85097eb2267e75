import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { AppText, Button, Icon, IconTile } from '../../../components/atoms';
import { ListCard, ListRow } from '../../../components/molecules';
import { GatedScreen, Screen } from '../../../components/templates';
import { EXAM_FORMATS, TESTS, type TestName } from '../../../domain/exams/formats';
import type { MockExam } from '../../../domain/exams/types';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import { useCompletedLessonIds, useDocumentQuery } from '../../../hooks/data/useDocuments';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { ACTIVITY_STYLES } from '../../../theme/activities';

interface TaskRowProps {
  taskNumber: number;
  name: string;
  lengthText: string;
  isCompleted: boolean;
  onPress: () => void;
}

function TaskRow({ taskNumber, name, lengthText, isCompleted, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={<AppText>{`Tarea ${taskNumber} · ${name}`}</AppText>}
      detail={
        isCompleted ? (
          <Icon name="checkCircle" color="lime" size={20} label={t('common.completed')} />
        ) : (
          <AppText variant="caption" color="neutral">
            {lengthText}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

function ExamOverview({ exam }: { exam: MockExam }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appendEvents = useAppendEvents();
  const { id: examId, level, examNumber } = exam;
  const completedLessonIds = useCompletedLessonIds(level);

  function startAttempt(tests: TestName[]): void {
    const attemptId = uuid.v4();
    appendEvents.mutate(
      [{ subjectId: attemptId, data: { type: 'attemptStarted', examId, examNumber, level, tests } }],
      {
        onSuccess: () => navigation.replace('ExamAttempt', { attemptId }),
      },
    );
  }

  return (
    <Screen
      title={t('exams.examTitle', { level, number: examNumber })}
      footer={
        <Button
          icon="timer"
          label={t('exams.startWholeExam')}
          isLoading={appendEvents.isPending}
          onPress={() => startAttempt([...TESTS])}
        />
      }
    >
      <AppText color="neutral">{t('exams.overviewHint')}</AppText>
      {TESTS.map(test => (
        <ListCard key={test}>
          <ListRow
            leading={<IconTile {...ACTIVITY_STYLES[test]} />}
            title={<AppText variant="heading">{t(`exams.tests.${test}`)}</AppText>}
            subtitle={t('exams.singleTest', { count: EXAM_FORMATS[level].minutes[test] })}
            onPress={() => startAttempt([test])}
          />
          {(test === 'reading' || test === 'listening') &&
            exam[test].map(task => (
              <TaskRow
                key={task.id}
                taskNumber={task.taskNumber}
                name={t(`exams.genres.${task.genre}`)}
                lengthText={t('common.questions', { count: task.items.length })}
                isCompleted={completedLessonIds.has(task.id)}
                onPress={() => navigation.navigate('TaskPractice', { examId, taskId: task.id })}
              />
            ))}
          {test === 'writing' &&
            exam.writing.map(({ id: taskId, taskNumber, words: [minWordCount, maxWordCount] }) => (
              <TaskRow
                key={taskId}
                taskNumber={taskNumber}
                name={t('writing.practice')}
                lengthText={t('writing.wordRange', { minWordCount, maxWordCount })}
                isCompleted={completedLessonIds.has(taskId)}
                onPress={() => navigation.navigate('WritingPractice', { examId, taskId })}
              />
            ))}
        </ListCard>
      ))}
    </Screen>
  );
}

export function ExamOverviewScreen({ route }: ScreenProps<'ExamOverview'>): ReactElement {
  return (
    <GatedScreen query={useDocumentQuery('mock_exam', route.params.examId)}>
      {exam => <ExamOverview exam={exam} />}
    </GatedScreen>
  );
}
