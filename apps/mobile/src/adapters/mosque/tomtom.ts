import { REQUEST_TIMEOUT_MS } from '@islamic-all-one/api-client';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';

export const TOMTOM_ATTRIBUTION = '© TomTom, © OpenStreetMap contributors';
const TILE_BASE_URL = 'https://api.tomtom.com/maps/orbis/display/raster/tile';
const TILE_SIZE = 512;

function createTileUrl(apiKey: string, isDark: boolean, tilePath: string): string {
  const style = isDark ? 'street-dark' : 'street-light';
  const key = encodeURIComponent(apiKey);
  return `${TILE_BASE_URL}/${tilePath}?apiVersion=2&key=${key}&style=${style}&tileSize=${TILE_SIZE}`;
}

export function createMapStyle(apiKey: string, isDark: boolean): StyleSpecification {
  const tiles = [createTileUrl(apiKey, isDark, '{z}/{x}/{y}')];
  return {
    version: 8,
    sources: { tomtom: { type: 'raster', tiles, tileSize: TILE_SIZE } },
    layers: [{ id: 'tomtom', type: 'raster', source: 'tomtom' }],
  };
}

/** MapLibre reports no tile errors, so this requests the world tile, which reveals no location. */
export async function checkTiles(apiKey: string, fetchTile: typeof fetch): Promise<boolean> {
  if (apiKey === '') return false;
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return (await fetchTile(createTileUrl(apiKey, false, '0/0/0'), { signal })).ok;
}
