import { type ApiClient, readData } from '@islamic-all-one/api-client';
import type { MosqueSource } from '../../services/mosque';

export function createHttpMosqueSource(api: ApiClient): MosqueSource {
  return {
    searchMosques: ({ lat, lon }, radius) =>
      readData(api.GET('/mosques', { params: { query: { lat, lon, radius } } })),
  };
}
