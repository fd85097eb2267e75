import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../../../context/ConfirmationContext';
import { useRuntime, useServices } from '../../../../context/RuntimeContext';
import { useShowToast } from '../../../../context/ToastContext';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import { useUiLanguage } from '../../../../i18n/useUiLanguage';
import { useAppNavigation } from '../../../../navigation/types';
import { completeSignIn, isOwnedByAnotherAccount } from '../../../../services/account/accountActions';
import type { Credentials } from '../../../../services/account/session';
import { runInBackground } from '../../../../services/runInBackground';

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendTime: number;
}

export function useSendCode(onSent: (sentCode: SentCode) => void): UseMutationResult<SentCode, Error, string> {
  const { api, services } = useRuntime();
  const language = useUiLanguage();
  return useMutation({
    mutationFn: async email => {
      const response = await api.post('/auth/code', { email, ui_language: language });
      return { email, resendTime: services.clock.getTime() + response.resend_after_seconds * millisecondsInSecond };
    },
    onSuccess: sentCode => onSent(sentCode),
  });
}

/** Follows the clock, so it also counts the time that the learner spends in the mail app. */
export function useSecondsUntil(time: number): number {
  const { clock } = useServices();
  const getSeconds = (): number => Math.max(0, Math.ceil((time - clock.getTime()) / millisecondsInSecond));
  return useQuery({
    queryKey: ['secondsUntil', time],
    queryFn: getSeconds,
    initialData: getSeconds,
    refetchInterval: millisecondsInSecond,
    networkMode: 'always',
  }).data;
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();

  const signIn = useAppMutation({
    mutationFn: (credentials: Credentials) => completeSignIn(runtime, credentials),
    onSuccess: () => {
      showToast({ text: t('signIn.success') });
      navigation.goBack();
    },
  });

  return useMutation({
    mutationFn: async code => {
      const credentials = await runtime.api.post('/auth/verify', { email, code });
      if (!(await isOwnedByAnotherAccount(runtime, credentials))) return signIn.mutate(credentials);
      requestConfirmation({
        title: t('signIn.otherAccountTitle'),
        message: t('signIn.otherAccountMessage'),
        confirmLabel: t('signIn.otherAccountConfirm'),
        isDestructive: true,
        onConfirm: () => signIn.mutate(credentials),
        onCancel: () => {
          runInBackground(runtime.session.revokeCredentials(credentials));
          navigation.goBack();
        },
      });
    },
  });
}
