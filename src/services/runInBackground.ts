import { ApiError } from '../api/apiError';

/** Handles the failure of work that no screen waits for. An ApiError is expected offline, so it is not logged. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof ApiError)) console.warn('Background task failed', error);
  });
}
