import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GatedScreen, Screen } from '../../../components/templates';
import { EMPTY_WRITING } from '../../../domain/exams/attemptEvents';
import { getWritingPrompt, getWritingTask } from '../../../domain/exams/writingTasks';
import { formatWritingTaskTitle } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/types';
import { SelfRatingForm } from '../SelfRatingForm';
import { useAttemptQuery, type AttemptProps } from '../useAttempts';
import { WritingFeedback } from '../WritingFeedback';

function WritingRating({ exam, attempt, taskId }: AttemptProps & { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const task = getWritingTask(exam, taskId);
  const writing = attempt.writings[taskId] ?? EMPTY_WRITING;
  const { requiredPoints } = getWritingPrompt(task, writing.promptIndex);
  return (
    <Screen title={formatWritingTaskTitle(t, task)}>
      <WritingFeedback
        exam={exam}
        task={task}
        writing={writing}
        attemptId={attempt.id}
        selfAssessment={
          <SelfRatingForm attempt={attempt} test="writing" taskNumber={task.taskNumber} points={requiredPoints} />
        }
      />
    </Screen>
  );
}

export function WritingRatingScreen({ route }: ScreenProps<'WritingRating'>): ReactElement {
  const { attemptId, taskId } = route.params;
  return (
    <GatedScreen query={useAttemptQuery(attemptId)}>
      {({ exam, attempt }) => <WritingRating exam={exam} attempt={attempt} taskId={taskId} />}
    </GatedScreen>
  );
}
