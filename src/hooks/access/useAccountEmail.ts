import { useRuntime } from '../../context/RuntimeContext';
import { useObservable } from '../app/useObservable';

/** Null for a guest. */
export function useAccountEmail(): string | null {
  return useObservable(useRuntime().session.credentials)?.email ?? null;
}
