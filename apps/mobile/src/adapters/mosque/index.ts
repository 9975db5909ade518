import { createElement } from 'react';
import type { MosqueServices } from '../../services/mosque';
import type { BaseServices } from '../../services/services';
import { createHttpMosqueSource } from './http-mosque-source';
import { checkTiles, TOMTOM_ATTRIBUTION } from './tomtom';
import { TomTomMap } from './tomtom-map';

export function createMosqueAdapters({ api }: BaseServices): MosqueServices {
  const apiKey = process.env.EXPO_PUBLIC_TOMTOM_KEY ?? '';
  return {
    mosqueSource: createHttpMosqueSource(api),
    mapProvider: {
      MapView: (props) => createElement(TomTomMap, { ...props, apiKey }),
      attribution: TOMTOM_ATTRIBUTION,
      checkTiles: () => checkTiles(apiKey, fetch),
    },
  };
}
