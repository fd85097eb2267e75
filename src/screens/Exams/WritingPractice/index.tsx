import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../../api/textLimits';
import { Button } from '../../../components/atoms';
import { RecordingPlayer } from '../../../components/organisms';
import { GatedScreen, QueryScreen, Screen } from '../../../components/templates';
import type { Writing } from '../../../domain/exams/attempt';
import { EMPTY_WRITING } from '../../../domain/exams/attemptEvents';
import type { MockExam, WritingTask } from '../../../domain/exams/types';
import { getWritingPrompt, getWritingTask } from '../../../domain/exams/writingTasks';
import { createLessonCompletedEvent } from '../../../domain/study/events';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import { useInitialLocalValueQuery, useStoredState } from '../../../hooks/data/useLocalValue';
import { formatWritingTaskTitle } from '../../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { PointChecklist } from '../PointChecklist';
import { WritingEditor } from '../WritingEditor';
import { WritingFeedback } from '../WritingFeedback';

interface WritingPracticeProps {
  exam: MockExam;
  task: WritingTask;
  initialDraft: Writing;
}

function WritingPractice({ exam, task, initialDraft }: WritingPracticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appendEvents = useAppendEvents();
  const [draft, setDraft] = useStoredState(`practiceDraft:${task.id}`, initialDraft);
  const [isEditing, setIsEditing] = useState(true);

  const completeTask = (): void =>
    appendEvents.mutate([createLessonCompletedEvent('writing', { id: task.id, level: exam.level })], {
      onSuccess: () => setIsEditing(false),
    });

  return (
    <Screen title={formatWritingTaskTitle(t, task)} backIcon="close" scrollKey={String(isEditing)}>
      {isEditing ? (
        <>
          <WritingEditor
            task={task}
            writing={draft}
            onChange={setDraft}
            renderRecording={recording => <RecordingPlayer recording={recording} level={exam.level} />}
          />
          <Button
            label={t('writing.check')}
            isDisabled={draft.text.trim() === '' || draft.text.length > TEXT_LIMITS.learnerText}
            onPress={completeTask}
          />
        </>
      ) : (
        <>
          <WritingFeedback
            exam={exam}
            task={task}
            writing={draft}
            selfAssessment={<PointChecklist points={getWritingPrompt(task, draft.promptIndex).requiredPoints} />}
          />
          <Button variant="muted" icon="pen" label={t('writing.revise')} onPress={() => setIsEditing(true)} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      )}
    </Screen>
  );
}

function StoredDraftLoader({ exam, task }: Omit<WritingPracticeProps, 'initialDraft'>): ReactElement {
  return (
    <QueryScreen query={useInitialLocalValueQuery(`practiceDraft:${task.id}`)}>
      {draft => <WritingPractice exam={exam} task={task} initialDraft={draft ?? EMPTY_WRITING} />}
    </QueryScreen>
  );
}

export function WritingPracticeScreen({ route }: ScreenProps<'WritingPractice'>): ReactElement {
  const { examId, taskId } = route.params;
  return (
    <GatedScreen query={useDocumentQuery('mock_exam', examId)}>
      {exam => <StoredDraftLoader exam={exam} task={getWritingTask(exam, taskId)} />}
    </GatedScreen>
  );
}
