import type { ApiServices } from '../../services/api';
import type { CoreServices } from '../../services/core';
import { createHttpServices } from './http-services';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

export function createApiAdapters({ secureStorage }: CoreServices): ApiServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  return createHttpServices({ apiUrl, fetch, secureStorage });
}
