import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { PrayerState } from '../../domain/prayer-log';
import { type ColorName, useTheme } from '../../ui';

const SIZE = 34;
const CENTER = SIZE / 2;
const RADIUS = 15;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_GAP = 3;

/** A performed prayer has the thick arc, so that colour is not the only signal. */
const ARCS: Record<PrayerState, { color: ColorName; width: number }> = {
  prayed: { color: 'primary', width: 4 },
  madeUp: { color: 'primary', width: 4 },
  missed: { color: 'danger', width: 2 },
  excused: { color: 'accent', width: 1 },
  unmarked: { color: 'border', width: 2 },
};

/** One arc for each of `states`, clockwise from the top, around `children`. */
export function StateRing({
  states,
  children,
}: {
  states: PrayerState[];
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const arcLength = CIRCUMFERENCE / states.length;
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {states.map((state, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors[ARCS[state].color]}
            strokeWidth={ARCS[state].width}
            strokeDasharray={[arcLength - ARC_GAP, CIRCUMFERENCE]}
            strokeDashoffset={-index * arcLength - ARC_GAP / 2}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
