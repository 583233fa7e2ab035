import { HttpStatusCode, type AxiosError, type AxiosResponse } from 'axios';

import type { FieldError, Problem } from './types';

const RETRYABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** A failed request. Unlike an axios error, it holds no URL, token or request body. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** Undefined if no response arrived from the server. */
    readonly status?: number,
    readonly fieldErrors: FieldError[] = []
  ) {
    super(`The request failed with code ${code}.`);
    this.name = 'ApiError';
  }
}

export function convertToApiError({ response }: AxiosError<Partial<Problem> | null>): ApiError {
  // A proxy's error says nothing about the request, except that a body can exceed its size limit.
  const isConclusive =
    hasMediaType(response, 'application/problem+json') ||
    response?.status === HttpStatusCode.PayloadTooLarge;
  if (!response || !isConclusive) {
    return new ApiError('network_error');
  }
  const { status, data } = response;
  return new ApiError(data?.code ?? `http_${status}`, status, data?.errors);
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown_error';
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== undefined &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasMediaType(response: AxiosResponse | undefined, mediaType: string): boolean {
  const contentType = response?.headers['content-type'];
  return typeof contentType === 'string' && contentType.startsWith(mediaType);
}
