import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws a switch inside a control. The system switch would ignore the app's own layout direction. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.textMuted,
            transform: [{ translateX: isOn ? onOffset : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
