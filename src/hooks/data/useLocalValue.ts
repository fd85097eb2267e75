import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { getLocalValue, setLocalValue, type LocalValues } from '../../database/user/localValues';
import { useAppMutation } from '../app/useAppMutation';
import { useSnapshotQuery } from './useLocalQueries';

/** Reads the value that was stored when the component mounted. */
export function useInitialLocalValueQuery<TKey extends keyof LocalValues>(
  key: TKey,
): UseQueryResult<LocalValues[TKey] | null> {
  return useSnapshotQuery([key], ({ userDatabase }) => getLocalValue(userDatabase, key));
}

export function useStoreLocalValue<TKey extends keyof LocalValues>(key: TKey): (value: LocalValues[TKey]) => void {
  const { userDatabase } = useRuntime();
  return useAppMutation({ mutationFn: (value: LocalValues[TKey]) => setLocalValue(userDatabase, key, value) }).mutate;
}

/** Component state that is also stored on every change, so that it survives the app being killed. */
export function useStoredState<TKey extends keyof LocalValues>(
  key: TKey,
  initialValue: LocalValues[TKey],
): [LocalValues[TKey], (value: LocalValues[TKey]) => void] {
  const [value, setValue] = useState(initialValue);
  const storeValue = useStoreLocalValue(key);
  return [
    value,
    newValue => {
      setValue(newValue);
      storeValue(newValue);
    },
  ];
}
