import uuid from 'react-native-uuid';
import type { ApiSchemas } from '../../api/types';
import { saveAiSession, type AiKind, type AiResults } from '../../database/user/aiSessions';
import type { CriterionValues, RatedTestName } from '../../domain/exams/ratingScales';
import type { NewStudyEvent } from '../../domain/study/events';
import type { AppRuntime } from '../runtime';

const CORRECTION_ID_NAMESPACE = '5b0f6c0e-6a0b-4d55-9c5e-0d7a3f6c2b19';

/** Stores a new AI session and returns its id. */
export async function storeAiResult<TKind extends AiKind>(
  runtime: AppRuntime,
  kind: TKind,
  subjectId: string,
  result: AiResults[TKind],
): Promise<string> {
  const id = uuid.v4();
  await saveAiSession(runtime.userDatabase, {
    id,
    kind,
    subjectId,
    createdAt: runtime.services.clock.getTime(),
    result,
  });
  return id;
}

/** Returns the events that add corrections to the mistake notebook. The same correction always has the same id. */
export function createCorrectionEvents(corrections: ApiSchemas['Correction'][]): NewStudyEvent[] {
  return corrections.map(({ original, corrected, reason, grammar_id: grammarId }) => ({
    subjectId: String(uuid.v5(encodeURIComponent(`${original}\n${corrected}`), CORRECTION_ID_NAMESPACE)),
    data: {
      type: 'questionAnswered',
      source: { kind: 'correction', original, corrected, reason, grammarId },
      response: null,
      isCorrect: false,
    },
  }));
}

export function getAssessmentBands(assessment: ApiSchemas['Assessment']): CriterionValues {
  return Object.fromEntries(assessment.ratings.map(({ criterion, band }) => [criterion, band]));
}

export function createAiRatingEvent(
  attemptId: string,
  test: RatedTestName,
  taskNumber: number,
  assessment: ApiSchemas['Assessment'],
): NewStudyEvent {
  const bands = getAssessmentBands(assessment);
  return { subjectId: attemptId, data: { type: 'taskRated', test, taskNumber, rating: { bands, rater: 'ai' } } };
}
