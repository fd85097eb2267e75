import type { ReactElement } from 'react';
import type { Exercise } from '../../../domain/exercises/types';
import { AppText, Badge, Column } from '../../atoms';
import { MarkupText } from '../../molecules';

const MAX_LARGE_PROMPT_LENGTH = 48;

export function QuestionPrompt({ exercise }: { exercise: Exercise }): ReactElement {
  if (exercise.type === 'order') return <MarkupText variant="heading" language="zh" markup={exercise.translation} />;
  const isLarge = !exercise.passages && !exercise.recording && exercise.prompt.length <= MAX_LARGE_PROMPT_LENGTH;
  return (
    <Column gap="sm" align="flex-start">
      {exercise.type === 'cloze' && exercise.hint !== undefined && (
        <Badge isLarge tone="purple" label={exercise.hint} />
      )}
      <MarkupText variant={isLarge ? 'title' : 'heading'} weight="bold" language="es" markup={exercise.prompt} />
      {exercise.translation !== undefined && (
        <AppText color="neutral" language="zh">
          {exercise.translation}
        </AppText>
      )}
    </Column>
  );
}
