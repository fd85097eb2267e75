import type { ReactElement } from 'react';
import type { ChoiceExercise, ClozeExercise, Exercise } from '../../../domain/exercises/types';
import type { TextVariant } from '../../../theme';
import { AppText, Badge, Column } from '../../atoms';
import { MarkupText } from '../../molecules';

const MAX_LARGE_PROMPT_LENGTH = 48;
const MAX_MEDIUM_PROMPT_LENGTH = 80;

function getPromptVariant({ prompt, passages, recording }: ChoiceExercise | ClozeExercise): TextVariant {
  if (prompt.length > MAX_MEDIUM_PROMPT_LENGTH) return 'label';
  return passages || recording || prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'title';
}

export function QuestionPrompt({ exercise }: { exercise: Exercise }): ReactElement {
  if (exercise.type === 'order') return <MarkupText variant="heading" language="zh" markup={exercise.translation} />;

  return (
    <Column gap="sm" align="flex-start">
      {exercise.type === 'cloze' && exercise.hint !== undefined && (
        <Badge isLarge tone="purple" label={exercise.hint} />
      )}
      <MarkupText variant={getPromptVariant(exercise)} weight="bold" language="es" markup={exercise.prompt} />
      {exercise.type === 'choice' && exercise.excerpt !== undefined && (
        <AppText variant="passage" language="es">
          {exercise.excerpt}
        </AppText>
      )}
      {exercise.translation !== undefined && (
        <AppText color="neutral" language="zh">
          {exercise.translation}
        </AppText>
      )}
    </Column>
  );
}
