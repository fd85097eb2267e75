import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { formatError } from '../../i18n/formatters';

export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return error => showToast({ kind: 'error', text: formatError(t, error) });
}

/** A mutation whose failure shows a toast, unless options has its own onError. */
export function useAppMutation<TResult, TInput = void>(
  options: UseMutationOptions<TResult, Error, TInput>,
): UseMutationResult<TResult, Error, TInput> {
  return useMutation({ onError: useShowError(), ...options });
}
