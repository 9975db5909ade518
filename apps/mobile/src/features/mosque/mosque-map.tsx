import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Coordinates } from '../../domain/location';
import { calculateBounds, type Mosque } from '../../domain/mosque';
import { useServices } from '../../services';
import { Card, DirectionView, RADIUS, SPACING, Text, useTheme } from '../../ui';
import { MapPin, type PinKind } from './map-pin';

const HEIGHT_RATIO = 0.32;
/** Mosques beyond the nearest ten are dots, so that a dense district stays legible. */
const FULL_PIN_COUNT = 10;

interface MosqueMapProps {
  position: Coordinates;
  mosques: Mosque[];
  selectedId: number | null;
  onSelect(mosqueId: number): void;
}

/** Renders nothing without tiles. Screen readers skip it, because the list has the same mosques. */
export function MosqueMap({ position, mosques, selectedId, onSelect }: MosqueMapProps): ReactNode {
  const { MapView, attribution, checkTiles } = useServices().mapProvider;
  const { colors, isDark } = useTheme();
  const { height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const { data: hasTiles } = useQuery({
    queryKey: ['map-tiles'],
    queryFn: () => checkTiles().catch(() => false),
  });
  const { lat, lon } = position;
  const bounds = useMemo(() => calculateBounds({ lat, lon }, mosques), [lat, lon, mosques]);
  if (!hasTiles || hasFailed) return null;

  function getPinKind(mosque: Mosque, index: number): PinKind {
    if (mosque.id === selectedId) return 'selected';
    return index < FULL_PIN_COUNT ? 'mosque' : 'distant';
  }

  const mosqueMarkers = mosques.map((mosque, index) => ({
    id: String(mosque.id),
    lat: mosque.lat,
    lon: mosque.lon,
    view: <MapPin kind={getPinKind(mosque, index)} />,
    onPress: () => onSelect(mosque.id),
  }));
  return (
    <Card aria-hidden isPadded={false} style={[styles.card, { height: height * HEIGHT_RATIO }]}>
      <DirectionView direction="ltr" style={styles.map}>
        <MapView
          bounds={bounds}
          markers={[
            // A later marker covers an earlier one, so the nearest mosque comes last.
            ...mosqueMarkers.reverse(),
            { id: 'position', lat, lon, view: <MapPin kind="position" /> },
          ]}
          isDark={isDark}
          onError={() => setHasFailed(true)}
        />
        <Text
          variant="caption"
          language="en"
          direction="ltr"
          color="textMuted"
          maxFontSizeMultiplier={1}
          style={[styles.attribution, { backgroundColor: colors.surface }]}
        >
          {attribution}
        </Text>
      </DirectionView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.sm },
  map: { flex: 1 },
  attribution: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderTopLeftRadius: RADIUS.small,
  },
});
