import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { type ColorName, RADIUS } from '../theme/tokens';

const TRACK_OPACITY = 0.2;

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.bar}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor, opacity: TRACK_OPACITY }]} />
      <View style={[styles.bar, { backgroundColor, width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
