import { ApiError, createApiError, OFFLINE_CODE, type Schemas } from '@islamic-all-one/api-client';
import type { ApiServices } from '../../services/api';

const CREATED_STATUS = 201;
const UNAUTHORIZED_STATUS = 401;

type SendFile = (
  url: string,
  headers: Record<string, string>,
) => Promise<{ status: number; body: string }>;

/** Returns null for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Runs `POST /media` through `sendFile`. Resolves to the media id, or rejects with an `ApiError`. */
export async function sendUploadRequest(
  { apiUrl, sessionTokenStore }: ApiServices,
  sendFile: SendFile,
): Promise<string> {
  const token = (await sessionTokenStore.getToken()) ?? '';
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
  const { status, body } = await sendFile(`${apiUrl}/media`, headers).catch((cause: unknown) => {
    throw new ApiError('upload request failed', { code: OFFLINE_CODE, cause });
  });
  if (status === UNAUTHORIZED_STATUS) sessionTokenStore.reportRejectedToken(token);
  if (status !== CREATED_STATUS) throw createApiError(status, parseBody(body));
  return (JSON.parse(body) as Schemas['MediaUpload']).id;
}
