import type { ApiSchemas } from '../../../../api/types';
import { useRuntime } from '../../../../context/RuntimeContext';
import type { ExamAttempt, Writing } from '../../../../domain/exams/attempt';
import type { WritingTask } from '../../../../domain/exams/types';
import { useAiRequest } from '../../../../hooks/ai/useAiRequest';
import { useAiSessionsQuery } from '../../../../hooks/ai/useAiSessions';
import { createAiRatingEvent, createCorrectionEvents, storeAiResult } from '../../../../services/study/aiResults';

interface WritingAssessmentState {
  assessment: ApiSchemas['WritingAssessment'] | undefined;
  isPending: boolean;
  requestAssessment: () => void;
}

export function useWritingAssessment(
  attempt: ExamAttempt,
  task: WritingTask,
  { promptIndex, text }: Writing,
): WritingAssessmentState {
  const runtime = useRuntime();
  const subjectId = `${attempt.id}:${task.id}`;
  const request = useAiRequest('/ai/writing', subjectId, async reply => {
    await storeAiResult(runtime, 'writingAssessment', subjectId, { reply });
    await runtime.studyLog.appendEvents([
      createAiRatingEvent(attempt.id, 'writing', task.taskNumber, reply),
      ...createCorrectionEvents(reply.corrections),
    ]);
  });
  return {
    assessment: useAiSessionsQuery('writingAssessment', subjectId).data?.[0]?.result.reply,
    isPending: request.isPending,
    requestAssessment: () =>
      request.sendRequest({ exam_id: attempt.examId, task_id: task.id, prompt_index: promptIndex, text }),
  };
}
