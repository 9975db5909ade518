import type { components } from './schema';

export { ApiError, createApiError, hasErrorCode, OFFLINE_CODE, TIMEOUT_CODE } from './api-error';
export { type ApiClient, createApiClient, readData, REQUEST_TIMEOUT_MS } from './client';

/** The server's types by name, such as `Schemas['AuthUser']`. */
export type Schemas = components['schemas'];
