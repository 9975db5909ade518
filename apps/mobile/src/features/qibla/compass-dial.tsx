import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SAMPLE_INTERVAL_MS } from '../../services/qibla';
import { useTheme } from '../../ui';
import { DialFace } from './dial-face';
import { type ReadingSource, useReadingValue } from './use-compass';

const SAMPLE_TIMING = { duration: 2 * SAMPLE_INTERVAL_MS, easing: Easing.linear };

/** Turns with the phone on the UI thread; a sample causes no render. It never mirrors. */
export function CompassDial({
  source,
  bearingDegrees,
}: {
  source: ReadingSource;
  bearingDegrees: number;
}): ReactNode {
  const { colors } = useTheme();
  const isAligned = useReadingValue(source, (reading) => reading?.isAligned ?? false);
  const hasReading = useReadingValue(source, (reading) => reading !== null);
  const headingDegrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDegrees.get()}deg` }],
  }));

  useEffect(
    () =>
      source.addListener(() =>
        headingDegrees.set(withTiming(source.getReading()?.headingDegrees ?? 0, SAMPLE_TIMING)),
      ),
    [source, headingDegrees],
  );

  return (
    <View aria-hidden style={[styles.container, !hasReading && styles.waiting]}>
      <Svg width={18} height={16}>
        <Path d="M0 0H18L9 16Z" fill={isAligned ? colors.primary : colors.text} />
      </Svg>
      <Animated.View style={[styles.dial, rotationStyle]}>
        <DialFace bearingDegrees={bearingDegrees} isAligned={isAligned} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', overflow: 'hidden' },
  waiting: { opacity: 0.3 },
  dial: { width: '100%', aspectRatio: 1 },
});
