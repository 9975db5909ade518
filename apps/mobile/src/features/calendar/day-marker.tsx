import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Icon, type IconProps, RADIUS, useTheme } from '../../ui';

export const MARKER_NAMES = ['event', 'night', 'fast', 'forbidden'] as const;
export type MarkerName = (typeof MARKER_NAMES)[number];
export const MARKER_SIZE = 12;

const ICONS: Record<Exclude<MarkerName, 'fast'>, IconProps> = {
  event: { icon: StarIcon, color: 'accent', weight: 'fill' },
  night: { icon: MoonIcon, color: 'accent', weight: 'fill' },
  forbidden: { icon: XIcon, color: 'danger', weight: 'bold' },
};

interface DayMarkerProps {
  name: MarkerName;
  /** Replaces the marker's own colour. */
  color?: ColorName;
}

/** Each marker has its own shape, so that colour is not the only signal. */
export function DayMarker({ name, color }: DayMarkerProps): ReactNode {
  const { colors } = useTheme();
  if (name === 'fast')
    return <View style={[styles.dot, { backgroundColor: colors[color ?? 'primary'] }]} />;
  return <Icon {...ICONS[name]} color={color ?? ICONS[name].color} size={MARKER_SIZE} />;
}

const styles = StyleSheet.create({
  dot: { width: MARKER_SIZE / 2, height: MARKER_SIZE / 2, borderRadius: RADIUS.pill },
});
