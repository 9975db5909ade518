import createClient, { type Client } from 'openapi-fetch';
import { ApiError, createApiError, OFFLINE_CODE, TIMEOUT_CODE } from './api-error';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Sends JSON requests. Pass each call to `readData`. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  timeoutMs?: number;
  getToken?(): Promise<string | null>;
  /** Called when the server refuses the `token` that a request carried. */
  onTokenRejected?(token: string): void;
}

/** Resolves to the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw createApiError(response.status, error);
  return data as Data;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, fetch, timeoutMs = REQUEST_TIMEOUT_MS, getToken, onTokenRejected } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const token = await getToken?.();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetchWithTimeout(fetch, request, timeoutMs);
    if (token && response.status === 401) onTokenRejected?.(token);
    return response;
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Buffers the body, so that the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(
  fetch: ApiClientOptions['fetch'],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    const response = await fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    return new Response((await response.text()) || null, { status, headers });
  } catch (cause) {
    if (request.signal.aborted) throw cause;
    throw controller.signal.aborted
      ? new ApiError(`no response within ${timeoutMs} ms`, { code: TIMEOUT_CODE, cause })
      : new ApiError('network request failed', { code: OFFLINE_CODE, cause });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
