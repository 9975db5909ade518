import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/tokens';
import { createStarPath } from './shapes';

interface StarProps {
  size: number;
  fill?: ColorName;
  stroke?: ColorName;
  strokeOpacity?: number;
  /** Centred on the star. */
  children?: ReactNode;
}

export function Star({ size, fill, stroke, strokeOpacity, children }: StarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={createStarPath(size / 2, size / 2, size / 2 - 1)}
          fill={fill ? colors[fill] : 'none'}
          stroke={stroke && colors[stroke]}
          strokeOpacity={strokeOpacity}
        />
      </Svg>
      {children}
    </View>
  );
}
