import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TEXT_LIMITS } from '../../../../api/textLimits';
import { Button } from '../../../../components/atoms';
import { SegmentedControl } from '../../../../components/molecules';
import { QueryScreen, Screen } from '../../../../components/templates';
import { useRequestConfirmation } from '../../../../context/ConfirmationContext';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import { createWritingSubmissionEvents, EMPTY_WRITING } from '../../../../domain/exams/attemptEvents';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import { useInitialLocalValueQuery, useStoredState } from '../../../../hooks/data/useLocalValue';
import type { AttemptProps } from '../../useAttempts';
import { WritingEditor } from '../../WritingEditor';
import { LimitedRecordingPlayer } from './LimitedRecordingPlayer';
import { TestTimer } from './TestTimer';

function WritingTasks({
  exam,
  attempt,
  initialDrafts,
}: AttemptProps & { initialDrafts: ExamAttempt['writings'] }): ReactElement {
  const { t } = useTranslation();
  const appendEvents = useAppendEvents();
  const requestConfirmation = useRequestConfirmation();
  const [drafts, setDrafts] = useStoredState(`drafts:${attempt.id}`, initialDrafts);
  const [taskIndex, setTaskIndex] = useState(0);
  const task = exam.writing[taskIndex];

  function submitTest(): void {
    // An over-long text is neither cut nor sent. Its editor explains the limit.
    const overlongIndex = exam.writing.findIndex(({ id }) => (drafts[id]?.text.length ?? 0) > TEXT_LIMITS.learnerText);
    if (overlongIndex === -1) appendEvents.mutate(createWritingSubmissionEvents(attempt, exam, drafts));
    else setTaskIndex(overlongIndex);
  }

  function confirmSubmission(): void {
    Keyboard.dismiss();
    requestConfirmation({
      title: t('writing.submitTitle'),
      message: t('writing.submitMessage'),
      confirmLabel: t('exams.submit'),
      onConfirm: submitTest,
    });
  }

  return (
    <Screen
      title={t('exams.tests.writing')}
      backIcon="close"
      scrollKey={taskIndex}
      headerAction={<TestTimer attempt={attempt} test="writing" onExpire={submitTest} />}
    >
      <SegmentedControl
        options={exam.writing.map(({ taskNumber }, value) => ({ value, label: `Tarea ${taskNumber}` }))}
        value={taskIndex}
        onChange={setTaskIndex}
      />
      {task && (
        <WritingEditor
          task={task}
          writing={drafts[task.id] ?? EMPTY_WRITING}
          onChange={writing => setDrafts({ ...drafts, [task.id]: writing })}
          renderRecording={recording => <LimitedRecordingPlayer attempt={attempt} recording={recording} />}
        />
      )}
      {taskIndex < exam.writing.length - 1 ? (
        <Button label={t('writing.nextTask')} onPress={() => setTaskIndex(taskIndex + 1)} />
      ) : (
        <Button label={t('exams.finish')} onPress={confirmSubmission} />
      )}
    </Screen>
  );
}

export function WritingTest(props: AttemptProps): ReactElement {
  return (
    <QueryScreen query={useInitialLocalValueQuery(`drafts:${props.attempt.id}`)}>
      {drafts => <WritingTasks {...props} initialDrafts={drafts ?? {}} />}
    </QueryScreen>
  );
}
