import { createHttpMosqueSource } from '../../../src/adapters/mosque/http-mosque-source';
import type { MosqueServices } from '../../../src/services/mosque';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { PlotMap } from './plot-map';

/** Options: `hasMapTiles`. */
export function createMosqueFakes(
  { getOption }: FakeEnvironment,
  { api }: BaseServices,
): MosqueServices {
  return {
    mosqueSource: createHttpMosqueSource(api),
    mapProvider: {
      MapView: PlotMap,
      attribution: 'Preview map without tiles',
      checkTiles: async () => getOption('hasMapTiles', true),
    },
  };
}
