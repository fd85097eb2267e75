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
  assessment: ApiSchemas['WritingAssessment'] | undefined;
  isPending: boolean;
  requestAssessment: () => void;
}

export function useWritingAssessment({ exam, task, writing, attemptId }: WritingSubmission): WritingAssessmentState {
  const runtime = useRuntime();
  const { promptIndex, text } = writing;
  // A practice text can be revised, and each revision has its own assessment.
  const subjectId = attemptId ? `${attemptId}:${task.id}` : `${task.id}:${promptIndex}:${text}`;
  const request = useAiRequest('/ai/writing', subjectId, async reply => {
    await storeAiResult(runtime, 'writingAssessment', subjectId, { reply });
    const ratingEvents = attemptId ? [createAiRatingEvent(attemptId, 'writing', task.taskNumber, reply)] : [];
    await runtime.studyLog.appendEvents([...ratingEvents, ...createCorrectionEvents(reply.corrections)]);
  });
  return {
    assessment: useAiSessionsQuery('writingAssessment', subjectId).data?.[0]?.result.reply,
    isPending: request.isPending,
    requestAssessment: () =>
      request.sendRequest({ exam_id: exam.id, task_id: task.id, prompt_index: promptIndex, text }),
  };
}
