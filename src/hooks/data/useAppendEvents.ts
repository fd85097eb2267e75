import type { UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import type { NewStudyEvent } from '../../domain/study/events';
import { useAppMutation } from '../app/useAppMutation';

/** Stores study events. The result is their ids. */
export function useAppendEvents(): UseMutationResult<string[], Error, NewStudyEvent[]> {
  const { studyLog } = useRuntime();
  return useAppMutation({ mutationFn: events => studyLog.appendEvents(events) });
}
