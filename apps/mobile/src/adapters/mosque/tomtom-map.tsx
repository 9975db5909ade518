import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import { type ReactNode, useMemo } from 'react';
import type { MapViewProps } from '../../services/mosque';
import { createMapStyle } from './tomtom';

const CAMERA_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

export function TomTomMap({
  apiKey,
  bounds,
  markers,
  isDark,
  onError,
}: MapViewProps & { apiKey: string }): ReactNode {
  const mapStyle = useMemo(() => createMapStyle(apiKey, isDark), [apiKey, isDark]);
  return (
    <Map
      style={{ flex: 1 }}
      mapStyle={mapStyle}
      // A surface view would ignore the rounded corners of its parent.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onError}
    >
      <Camera bounds={bounds} padding={CAMERA_PADDING} />
      {markers.map(({ id, lat, lon, view, onPress }) => (
        <Marker key={id} id={id} lngLat={[lon, lat]} onPress={onPress}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
