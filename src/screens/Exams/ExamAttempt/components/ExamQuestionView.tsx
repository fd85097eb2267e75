import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms';
import { ChoiceOptions, Passages, QuestionPanes, QuestionPrompt } from '../../../../components/organisms';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import { createSelectionEvents } from '../../../../domain/exams/attemptEvents';
import { hasExclusiveOptions, type ExamQuestion } from '../../../../domain/exams/taskQuestions';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import { GappedText } from './GappedText';
import { LimitedRecordingPlayer } from './LimitedRecordingPlayer';

interface ExamQuestionViewProps {
  attempt: ExamAttempt;
  question: ExamQuestion;
  /** The ids of the test's items in order. */
  itemIds: string[];
  onSelectItem: (itemId: string) => void;
}

export function ExamQuestionView({
  attempt,
  question: { exercise, task },
  itemIds,
  onSelectItem,
}: ExamQuestionViewProps): ReactElement {
  const appendEvents = useAppendEvents();
  const { id, passages, recording, options } = exercise;
  // The options of such a task are its texts, and the candidate compares each of them with the prompt.
  const hasPinnedPrompt = !passages && !recording;
  const competingItems = task.items.filter(item => hasExclusiveOptions(task) && item.id !== id);
  const usedQuestionNumbers = Object.fromEntries(
    competingItems.map(item => [attempt.answers[item.id] ?? -1, itemIds.indexOf(item.id) + 1]),
  );

  return (
    <QuestionPanes
      header={
        hasPinnedPrompt ? (
          <QuestionPrompt exercise={exercise} />
        ) : (
          recording && <LimitedRecordingPlayer attempt={attempt} recording={recording} />
        )
      }
      passage={
        passages && (
          <Passages
            passages={passages}
            renderText={text => (
              <GappedText text={text} task={task} attempt={attempt} currentItemId={id} onSelectItem={onSelectItem} />
            )}
          />
        )
      }
      passageKey={passages?.[0]?.text}
      questionKey={id}
    >
      {task.items[0]?.id === id && (
        <AppText variant="caption" color="neutral" language="es">
          {task.instructions}
        </AppText>
      )}
      {!hasPinnedPrompt && <QuestionPrompt exercise={exercise} />}
      <ChoiceOptions
        options={options}
        selectedIndex={attempt.answers[id] ?? null}
        usedQuestionNumbers={usedQuestionNumbers}
        onSelect={optionIndex => appendEvents.mutate(createSelectionEvents(attempt, task, id, optionIndex))}
      />
    </QuestionPanes>
  );
}
