/** The codes of requests that got no response. Every other code comes from the server. */
export const OFFLINE_CODE = 'offline';
export const TIMEOUT_CODE = 'timeout';

interface ApiErrorOptions {
  code: string;
  status?: number;
  details?: unknown;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or undefined if no response arrived: the server may still have acted. */
  readonly status: number | undefined;
  readonly details: unknown;

  constructor(message: string, { code, status, details, cause }: ApiErrorOptions) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Converts an error response. A `body` that is not the server's JSON, such as a proxy's page, is `unavailable`. */
export function createApiError(status: number, body: unknown): ApiError {
  const { error, code, details }: Record<string, unknown> = Object(body);
  if (typeof error === 'string' && typeof code === 'string') {
    return new ApiError(error, { code, status, details });
  }
  return new ApiError(`unexpected response with status ${status}`, { code: 'unavailable', status });
}
