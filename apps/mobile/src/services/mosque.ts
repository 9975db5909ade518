import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../domain/location';
import type { Bounds, Mosque } from '../domain/mosque';

export interface MosqueSource {
  /** Rejects with an `ApiError`. */
  searchMosques(center: Coordinates, radiusKm: number): Promise<Mosque[]>;
}

export interface MapMarker extends Coordinates {
  id: string;
  view: ReactElement;
  onPress?(): void;
}

/** A map fills its parent. */
export interface MapViewProps {
  bounds: Bounds;
  markers: MapMarker[];
  isDark: boolean;
  onError(): void;
}

export interface MapProvider {
  MapView: ComponentType<MapViewProps>;
  /** The credit that must be visible on the map. */
  attribution: string;
  /** Resolves to false if no key is set or it is refused, and rejects if the tile server is unreachable. */
  checkTiles(): Promise<boolean>;
}

export interface MosqueServices {
  mosqueSource: MosqueSource;
  mapProvider: MapProvider;
}
