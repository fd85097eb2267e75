import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { hasErrorCode } from '../../api/apiError';
import type { ApiPath, RequestBody, ResponseBody } from '../../api/types';
import { useRuntime } from '../../context/RuntimeContext';
import { useUiLanguage } from '../../i18n/useUiLanguage';
import { runInBackground } from '../../services/runInBackground';
import { useIsPremium, useOpenPaywall } from '../access/useAccess';
import { useAppMutation, useShowError } from '../app/useAppMutation';
import { USER_DATA_QUERY_KEY } from '../data/useLocalQueries';
import { useAiGate } from './useAiGate';
import { AI_USAGE_QUERY_KEY } from './useAiUsage';

type AiPath = Extract<ApiPath<'post'>, `/ai/${string}`>;
type AiInput<TPath extends AiPath> = Omit<RequestBody<TPath>, 'ui_language'>;

export interface AiRequest<TInput> {
  sendRequest: (input: TInput) => void;
  isPending: boolean;
  error: Error | null;
}

/**
 * Sends an AI request through the quota gate, and passes the reply to storeReply, which keeps it on the phone.
 * A request outlives its screen: isPending covers every request with the same path and subjectId.
 */
export function useAiRequest<TPath extends AiPath>(
  path: TPath,
  subjectId: string,
  storeReply: (reply: ResponseBody<'post', TPath>, input: AiInput<TPath>) => Promise<unknown>,
  { costsUse = true } = {},
): AiRequest<AiInput<TPath>> {
  const { aiRequestKeys, api, entitlements } = useRuntime();
  const language = useUiLanguage();
  const queryClient = useQueryClient();
  const runThroughGate = useAiGate();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const showError = useShowError();
  const mutationKey = [path, subjectId];
  const serializeRequest = (input: AiInput<TPath>): string => JSON.stringify([path, language, input]);

  const mutation = useAppMutation({
    mutationKey,
    mutationFn: async (input: AiInput<TPath>) => {
      const request = serializeRequest(input);
      // A retry reuses its key, so a reply that was charged but lost is sent again free, even at 0 remaining.
      const idempotencyKey = aiRequestKeys.get(request) ?? uuid.v4();
      aiRequestKeys.set(request, idempotencyKey);
      const body = { ...input, ui_language: language } as RequestBody<TPath>;
      const reply = await api.post(path, body, idempotencyKey);
      // The keys are cleared with the learner's data, so that a late reply does not reach the next account.
      if (aiRequestKeys.get(request) !== idempotencyKey) return;
      await storeReply(reply, input);
      aiRequestKeys.delete(request);
      await queryClient.invalidateQueries({ queryKey: USER_DATA_QUERY_KEY });
    },
    onError: (error, input) => {
      // The server can no longer replay this key, for example because the learner has signed in since.
      if (hasErrorCode(error, 'not_found')) aiRequestKeys.delete(serializeRequest(input));
      if (!hasErrorCode(error, 'quota_exceeded')) return showError(error);
      if (!isPremium) return openPaywall(() => mutation.mutate(input));
      // The server has not seen this phone's purchase yet.
      runInBackground(entitlements.refreshEntitlement());
      showError(error);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: AI_USAGE_QUERY_KEY }),
  });

  return {
    sendRequest: input =>
      runThroughGate(() => mutation.mutate(input), costsUse && !aiRequestKeys.has(serializeRequest(input))),
    isPending: useIsMutating({ mutationKey }) > 0,
    error: mutation.error,
  };
}
