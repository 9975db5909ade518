import { readData } from '@islamic-all-one/api-client';
import { translationSchema } from '../../domain/quran-translation';
import { getRecordingPath } from '../../domain/recitation';
import type { ApiServices } from '../../services/api';
import type { QuranCatalog } from '../../services/quran';

const ENTITLEMENT_HEADER = 'X-Entitlement-Token';

export function createQuranCatalog({ api, downloadApi, apiUrl }: ApiServices): QuranCatalog {
  return {
    listReciters: () => readData(api.GET('/reciters')),
    listTranslations: () => readData(api.GET('/translations')),
    async getTranslation(id) {
      const request = downloadApi.GET('/translations/{id}', { params: { path: { id } } });
      return translationSchema.parse(await readData(request));
    },
    getAudioSource: (recording, accessToken) => ({
      uri: apiUrl + getRecordingPath(recording),
      ...(accessToken !== null && { headers: { [ENTITLEMENT_HEADER]: accessToken } }),
    }),
  };
}
