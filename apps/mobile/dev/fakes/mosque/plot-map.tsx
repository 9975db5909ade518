import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { unwrapLongitude } from '../../../src/domain/mosque';
import type { MapViewProps } from '../../../src/services/mosque';
import { useTheme } from '../../../src/ui';

const PADDING = 32;
const MARKER_BOX_SIZE = 32;

/** Plots the markers to scale on a grid. */
export function PlotMap({ bounds: [west, south, east, north], markers }: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const lonRatio = Math.cos((center.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    (width - 2 * PADDING) / ((east - west) * lonRatio),
    (height - 2 * PADDING) / (north - south),
  );
  return (
    <View style={{ flex: 1 }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="map-grid" width={32} height={32} patternUnits="userSpaceOnUse">
            <Path d="M32 0H0V32" fill="none" stroke={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#map-grid)" />
      </Svg>
      {markers.map(({ id, lat, lon, view, onPress }) => (
        <Pressable
          key={id}
          testID={`marker-${id}`}
          focusable={false}
          onPress={onPress}
          style={{
            position: 'absolute',
            width: MARKER_BOX_SIZE,
            height: MARKER_BOX_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            left:
              (width - MARKER_BOX_SIZE) / 2 +
              (unwrapLongitude(lon, center.lon) - center.lon) * lonRatio * pixelsPerDegree,
            top: (height - MARKER_BOX_SIZE) / 2 - (lat - center.lat) * pixelsPerDegree,
          }}
        >
          {view}
        </Pressable>
      ))}
    </View>
  );
}
