import { useSyncExternalStore } from 'react';
import type { Observable } from '../../services/observable';

export function useObservable<TValue>(observable: Observable<TValue>): TValue {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
