import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** Evenly spaced, from the top. */
  colors: readonly string[];
  /** The position of each colour, 0 to 1, where even spacing does not suit. */
  offsets?: readonly number[];
  isDiagonal?: boolean;
}

/** Fills its parent. */
export function Gradient({ colors, offsets, isDiagonal = false }: GradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2={isDiagonal ? '1' : '0'} y2="1">
            {colors.map((color, index) => (
              <Stop
                key={color}
                stopColor={color}
                offset={offsets?.[index] ?? index / (colors.length - 1)}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
