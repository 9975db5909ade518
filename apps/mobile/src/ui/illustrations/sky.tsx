import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SkyPeriod } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import { SKY_GRADIENTS } from '../theme/tokens';
import { Gradient } from './gradient';
import { Skyline } from './skyline';

const SIZE = 160;
const DESIGN_WIDTH = 390;
const SUN_COLOR = '#FFE6B3';
const SKYLINE_COLOR = '#06140F';
/** The light colour stays near the horizon, which keeps white text above it legible. */
const GRADIENT_OFFSETS = [0, 0.7, 1];
const CRESCENT_PATH = 'M88 22a26 26 0 1 0 22 38a22 22 0 0 1 -22 -38Z';
const STARS = [
  [14, 30],
  [40, 8],
  [22, 84],
  [134, 20],
  [150, 70],
  [52, 110],
] as const;

interface SkyProps {
  period: SkyPeriod;
  /** The height that a card overlaps at the bottom; the skyline stands above it. */
  horizonHeight?: number;
}

/** Fills its parent with the sky of `period`, its sun or moon, and the skyline. */
export function Sky({ period, horizonHeight = 0 }: SkyProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  // The skyline is translucent, so the sun stays above the dome.
  const sunY = period === 'day' ? 58 : 66;
  // On a narrow phone the sun and moon move aside for a long countdown.
  const end = Math.min(0, (useWindowDimensions().width - DESIGN_WIDTH) * 0.4);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      <Gradient colors={SKY_GRADIENTS[period]} offsets={GRADIENT_OFFSETS} />
      <View
        style={[
          styles.celestialBody,
          { end, bottom: horizonHeight },
          direction === 'rtl' && styles.mirrored,
        ]}
      >
        <Svg width={SIZE} height={SIZE}>
          {period === 'day' || period === 'dusk' ? (
            <>
              <Circle cx={104} cy={sunY} r={56} fill={SUN_COLOR} opacity={0.1} />
              <Circle cx={104} cy={sunY} r={40} fill={SUN_COLOR} opacity={0.14} />
              <Circle cx={104} cy={sunY} r={24} fill={SUN_COLOR} />
            </>
          ) : (
            <>
              <Path d={CRESCENT_PATH} fill={colors.gold} />
              {STARS.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.1} fill={colors.onImage} opacity={0.7} />
              ))}
            </>
          )}
        </Svg>
      </View>
      <Skyline color={SKYLINE_COLOR} opacity={0.5} bottom={horizonHeight} />
      <View style={[styles.ground, { height: horizonHeight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  celestialBody: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
  ground: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    backgroundColor: SKYLINE_COLOR,
    opacity: 0.5,
  },
});
