import { createApiClient } from '@islamic-all-one/api-client';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export const api = createApiClient({ baseUrl: location.origin, fetch });
export const uploadApi = createApiClient({
  baseUrl: location.origin,
  fetch,
  timeoutMs: UPLOAD_TIMEOUT_MS,
});

type FileRequest = {
  body: string;
  bodySerializer(): Blob;
  headers: Record<string, string>;
};

/** Returns the options that send `file` as the raw body, which the generated types declare as a string. */
export function createFileRequest(
  file: Blob,
  contentType = 'application/octet-stream',
): FileRequest {
  return { body: '', bodySerializer: () => file, headers: { 'Content-Type': contentType } };
}
