import type { AppServices } from '../services/interfaces/appServices';
import type { AppRuntime } from '../services/runtime';
import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

export function useServices(): AppServices {
  return useRuntime().services;
}
