import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { createStarPath } from './shapes';

const TILE_SIZE = 56;
const CENTER = TILE_SIZE / 2;
const TILE_PATH =
  createStarPath(CENTER, CENTER, CENTER) + createStarPath(CENTER, CENTER, CENTER * 0.45);

/** Fills its parent with faint gold stars. */
export function StarPattern(): ReactNode {
  const patternId = useId();
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={colors.gold} strokeOpacity={0.09} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
