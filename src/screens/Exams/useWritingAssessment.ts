import type { ApiSchemas } from '../../api/types';
import { useRuntime } from '../../context/RuntimeContext';
import type { Writing } from '../../domain/exams/attempt';
import type { MockExam, WritingTask } from '../../domain/exams/types';
import { useAiRequest } from '../../hooks/ai/useAiRequest';
import { useAiSessionsQuery } from '../../hooks/ai/useAiSessions';
import { createAiRatingEvent, createCorrectionEvents, storeAiResult } from '../../services/study/aiResults';

export interface WritingSubmission {
  exam: MockExam;
  task: WritingTask;
  writing: Writing;
  /** The attempt that the rating counts towards. Absent in practice. */
  attemptId?: string;
}

interface WritingAssessmentState {
  /** Undefined until the current revision of the text is assessed. */
  assessment: ApiSchemas['WritingAssessment'] | undefined;
  /** The corrections of the last assessed revision. */
  latestCorrections: ApiSchemas['Correction'][];
  isPending: boolean;
  requestAssessment: () => void;
}

export function useWritingAssessment({ exam, task, writing, attemptId }: WritingSubmission): WritingAssessmentState {
  const runtime = useRuntime();
  const { promptIndex, text } = writing;
  const subjectId = attemptId ? `${attemptId}:${task.id}` : task.id;
  const request = useAiRequest('/ai/writing', subjectId, async reply => {
    await storeAiResult(runtime, 'writingAssessment', subjectId, { writing, reply });
    const ratingEvents = attemptId ? [createAiRatingEvent(attemptId, 'writing', task.taskNumber, reply)] : [];
    await runtime.studyLog.appendEvents([...ratingEvents, ...createCorrectionEvents(reply.corrections)]);
  });
  const latestResult = useAiSessionsQuery('writingAssessment', subjectId).data?.[0]?.result;
  const isAssessed =
    latestResult?.writing.promptIndex === promptIndex && latestResult.writing.text.trim() === text.trim();
  return {
    assessment: isAssessed ? latestResult.reply : undefined,
    latestCorrections: latestResult?.reply.corrections ?? [],
    isPending: request.isPending,
    requestAssessment: () =>
      request.sendRequest({ exam_id: exam.id, task_id: task.id, prompt_index: promptIndex, text }),
  };
}
