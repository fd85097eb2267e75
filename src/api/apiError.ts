import { AxiosError } from 'axios';
import type { ApiSchemas } from './types';

export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export type ErrorBody = Partial<ApiSchemas['ErrorResponse']> | null;

/** A response without an error code comes from a proxy, so the API counts as unreachable. */
export function convertAxiosError(error: AxiosError<ErrorBody>): ApiError {
  const isTimeout = error.code === AxiosError.ECONNABORTED;
  return new ApiError(
    error.response?.data?.code ?? (isTimeout ? 'timeout' : 'unreachable'),
    error.response?.data?.message ?? error.message,
  );
}
