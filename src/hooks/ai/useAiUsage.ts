import { useQuery } from '@tanstack/react-query';
import type { ApiSchemas } from '../../api/types';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsPremium } from '../access/useAccess';

export const AI_USAGE_QUERY_KEY = ['aiUsage'];

/** Undefined until the server has answered. */
export function useAiUsage(): ApiSchemas['UsageResponse'] | undefined {
  const { api } = useRuntime();
  return useQuery({ queryKey: [...AI_USAGE_QUERY_KEY, useIsPremium()], queryFn: () => api.get('/ai/usage') }).data;
}
