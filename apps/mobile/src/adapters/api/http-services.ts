import { type ApiClient, createApiClient, readData } from '@islamic-all-one/api-client';
import { MINUTE_MS } from '../../domain/time';
import type { ApiServices, AuthClient } from '../../services/api';
import type { SecureStorage } from '../../services/core';
import { createSessionTokenStore } from './session-token-store';

const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface HttpOptions {
  apiUrl: string;
  fetch: typeof fetch;
  secureStorage: SecureStorage;
}

function createAuthClient(guestApi: ApiClient): AuthClient {
  return {
    async requestCode(email, language) {
      await readData(guestApi.POST('/auth/request-code', { body: { email, language } }));
    },
    verifyCode: (email, code, language) =>
      readData(guestApi.POST('/auth/verify-code', { body: { email, code, language } })),
    async revokeToken(token) {
      const header = { Authorization: `Bearer ${token}` };
      await readData(guestApi.POST('/auth/sign-out', { params: { header } }));
    },
  };
}

export function createHttpServices({ apiUrl, fetch, secureStorage }: HttpOptions): ApiServices {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const sessionTokenStore = createSessionTokenStore(secureStorage);
  const clientOptions = {
    baseUrl,
    fetch,
    getToken: sessionTokenStore.getToken,
    onTokenRejected: sessionTokenStore.reportRejectedToken,
  };
  return {
    api: createApiClient(clientOptions),
    downloadApi: createApiClient({ ...clientOptions, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
    apiUrl: baseUrl,
    sessionTokenStore,
    authClient: createAuthClient(createApiClient({ baseUrl, fetch })),
  };
}
