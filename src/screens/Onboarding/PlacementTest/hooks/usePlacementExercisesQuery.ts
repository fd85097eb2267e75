import type { UseQueryResult } from '@tanstack/react-query';
import { sample, shuffle } from 'es-toolkit';
import { getDocument, listSummaries } from '../../../../database/content/documents';
import type { ContentSource } from '../../../../database/types';
import { GAP_MARKER, type ChoiceExercise } from '../../../../domain/exercises/types';
import { LEVELS, type Level } from '../../../../domain/levels';
import { PLACEMENT_QUESTIONS_PER_LEVEL } from '../../../../domain/plan/placement';
import { useSnapshotQuery } from '../../../../hooks/data/useLocalQueries';

/** Draws one gapped Spanish sentence from each of several random lessons. */
async function drawExercises(content: ContentSource, level: Level): Promise<ChoiceExercise[]> {
  const exercises: ChoiceExercise[] = [];
  for (const { id } of shuffle(await listSummaries(content, 'grammar_item', level))) {
    const lesson = await getDocument(content, 'grammar_item', id);
    const candidates = lesson.exercises
      .filter(exercise => exercise.type === 'choice')
      .filter(exercise => exercise.prompt.includes(GAP_MARKER));
    if (candidates.length > 0) exercises.push(sample(candidates));
    if (exercises.length === PLACEMENT_QUESTIONS_PER_LEVEL) break;
  }
  return exercises;
}

export function usePlacementExercisesQuery(): UseQueryResult<ChoiceExercise[]> {
  return useSnapshotQuery(['placement'], async ({ content }) =>
    (await Promise.all(LEVELS.map(level => drawExercises(content, level)))).flat(),
  );
}
