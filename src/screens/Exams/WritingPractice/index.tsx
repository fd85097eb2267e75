import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../../api/textLimits';
import { Button } from '../../../components/atoms';
import { CorrectionCard, RecordingPlayer } from '../../../components/organisms';
import { GatedScreen, QueryScreen, Screen } from '../../../components/templates';
import type { PracticeDraft } from '../../../database/user/localValues';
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
import { useWritingAssessment } from '../useWritingAssessment';
import { WritingEditor } from '../WritingEditor';
import { WritingFeedback } from '../WritingFeedback';

const EMPTY_DRAFT: PracticeDraft = { writing: EMPTY_WRITING, isSubmitted: false };

interface WritingPracticeProps {
  exam: MockExam;
  task: WritingTask;
  initialDraft: PracticeDraft;
}

function WritingPractice({ exam, task, initialDraft }: WritingPracticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appendEvents = useAppendEvents();
  const [draft, setDraft] = useStoredState(`practiceDraft:${task.id}`, initialDraft);
  const { writing, isSubmitted } = draft;
  const { latestCorrections } = useWritingAssessment({ exam, task, writing });

  const submitText = (): void =>
    appendEvents.mutate([createLessonCompletedEvent('writing', { id: task.id, level: exam.level })], {
      onSuccess: () => setDraft({ writing, isSubmitted: true }),
    });

  const footer = isSubmitted && (
    <>
      <Button
        variant="muted"
        icon="pen"
        label={t('writing.revise')}
        onPress={() => setDraft({ writing, isSubmitted: false })}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen title={formatWritingTaskTitle(t, task)} backIcon="close" scrollKey={String(isSubmitted)} footer={footer}>
      {isSubmitted ? (
        <WritingFeedback
          exam={exam}
          task={task}
          writing={writing}
          selfAssessment={<PointChecklist points={getWritingPrompt(task, writing.promptIndex).requiredPoints} />}
        />
      ) : (
        <>
          <WritingEditor
            task={task}
            writing={writing}
            onChange={newWriting => setDraft({ writing: newWriting, isSubmitted: false })}
            renderRecording={recording => <RecordingPlayer recording={recording} level={exam.level} />}
          />
          <Button
            label={t('writing.check')}
            isDisabled={writing.text.trim() === '' || writing.text.length > TEXT_LIMITS.learnerText}
            isLoading={appendEvents.isPending}
            onPress={submitText}
          />
          {latestCorrections.map((correction, index) => (
            <CorrectionCard key={index} correction={correction} />
          ))}
        </>
      )}
    </Screen>
  );
}

function StoredDraftLoader({ exam, task }: Omit<WritingPracticeProps, 'initialDraft'>): ReactElement {
  return (
    <QueryScreen query={useInitialLocalValueQuery(`practiceDraft:${task.id}`)}>
      {draft => <WritingPractice exam={exam} task={task} initialDraft={draft ?? EMPTY_DRAFT} />}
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
