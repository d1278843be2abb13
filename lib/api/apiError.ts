import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional().catch(undefined),
});

const RETRYABLE_STATUSES = [401, 408, 429];
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** A failed request. `message` is fit to show to the contractor. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly code: string,
    /** Null when no reply arrived from the API itself. */
    readonly status: number | null,
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** True when the API refused the request, so that repeating it cannot succeed. */
  get isRejection(): boolean {
    return this.status !== null && this.status < 500 && !RETRYABLE_STATUSES.includes(this.status);
  }
}

export function createNetworkError(): ApiError {
  return new ApiError('No network. Check your connection and try again.', 'network', null);
}

/** A body without the API's error shape came from a proxy, so its status is not an answer. */
export function createReplyError(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return data
    ? new ApiError(data.message, data.code, status, data.fields)
    : new ApiError(SERVER_ERROR_MESSAGE, 'server_error', null);
}

export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRejection;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
