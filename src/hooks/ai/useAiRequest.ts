import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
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

/** Sends an AI request through the quota gate, and passes the reply to storeReply, which keeps it on the phone. */
export function useAiRequest<TPath extends AiPath>(
  path: TPath,
  storeReply: (reply: ResponseBody<'post', TPath>, input: AiInput<TPath>) => Promise<unknown>,
  { costsUse = true } = {},
): AiRequest<AiInput<TPath>> {
  const { api, entitlements } = useRuntime();
  const language = useUiLanguage();
  const queryClient = useQueryClient();
  const runThroughGate = useAiGate();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const showError = useShowError();
  // A retry reuses its key, so a reply that was charged but lost on the way is sent again free, even at 0 remaining.
  const [idempotencyKeysByInput] = useState(() => new Map<string, string>());

  const mutation = useAppMutation({
    mutationFn: async (input: AiInput<TPath>) => {
      const serializedInput = JSON.stringify(input);
      const idempotencyKey = idempotencyKeysByInput.get(serializedInput) ?? uuid.v4();
      idempotencyKeysByInput.set(serializedInput, idempotencyKey);
      const body = { ...input, ui_language: language } as RequestBody<TPath>;
      await storeReply(await api.post(path, body, idempotencyKey), input);
      idempotencyKeysByInput.delete(serializedInput);
      await queryClient.invalidateQueries({ queryKey: USER_DATA_QUERY_KEY });
    },
    onError: (error, input) => {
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
      runThroughGate(() => mutation.mutate(input), costsUse && !idempotencyKeysByInput.has(JSON.stringify(input))),
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
