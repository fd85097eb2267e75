import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAnswerText } from '../../../domain/exercises/checkAnswer';
import { Icon } from '../../atoms';
import { ListCard, ListRow, MarkupText } from '../../molecules';
import { SummaryScreen } from '../SummaryScreen';
import { QuestionStep } from './QuestionStep';
import { useExerciseSession, type SessionOptions } from './useExerciseSession';

interface ExerciseRunnerProps extends SessionOptions {
  summaryMessage?: string;
  summaryActions?: ReactNode;
}

/** Asks each question with immediate feedback, repeats the incorrect ones at the end, and shows a summary. */
export function ExerciseRunner({
  summaryMessage,
  summaryActions,
  ...sessionOptions
}: ExerciseRunnerProps): ReactElement {
  const { t } = useTranslation();
  const session = useExerciseSession(sessionOptions);
  if (session.currentItem) return <QuestionStep question={session.currentItem} session={session} />;

  const firstAttempts = session.steps.filter(step => !step.isRepetition);
  const correctCount = firstAttempts.filter(step => step.outcome === 'correct').length;
  const isPerfect = correctCount === session.totalCount;
  return (
    <SummaryScreen
      title={t(isPerfect ? 'exercises.perfectTitle' : 'exercises.summaryTitle')}
      message={summaryMessage ?? t(isPerfect ? 'exercises.perfectMessage' : 'exercises.summaryMessage')}
      ringText={`${correctCount}/${session.totalCount}`}
      ringFraction={correctCount / session.totalCount}
      actions={summaryActions}
    >
      <ListCard>
        {firstAttempts.map(({ item: { exercise }, outcome }) => (
          <ListRow
            key={exercise.id}
            leading={
              <Icon
                name={outcome === 'correct' ? 'check' : 'close'}
                color={outcome === 'correct' ? 'green' : 'red'}
                label={t(`exercises.verdicts.${outcome}`)}
              />
            }
            title={<MarkupText weight="bold" language="es" markup={getAnswerText(exercise)} />}
            subtitle={
              <MarkupText
                variant="caption"
                color="neutral"
                markup={exercise.type === 'order' ? exercise.translation : exercise.prompt}
              />
            }
          />
        ))}
      </ListCard>
    </SummaryScreen>
  );
}
