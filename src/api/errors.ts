import type { ErrorCode, Schemas } from './types';

/** The server answered with its error shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Schemas['ErrorDetails'] = {},
  ) {
    super(`API request failed, status=${status}, code=${code}`);
  }
}

/** No answer came from the API: no connection, a timeout, or an error page from a proxy. */
export class NetworkError extends Error {}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
