import type { ArticulationPointId } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADIUS, useTheme } from '../../../ui';
import { PAINTS } from './shape';
import { ShapePaths } from './shape-paths';
import { ARTICULATIONS, drawVocalTract } from './vocal-tract';

interface MouthDiagramProps {
  pointId: ArticulationPointId;
  label: string;
}

/** The mouth and throat in section, with the tongue in position and a marker on the point. */
export function MouthDiagram({ pointId, label }: MouthDiagramProps): ReactNode {
  const { colors } = useTheme();
  const { x, y } = ARTICULATIONS[pointId];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.primarySubtle }]}
    >
      <Svg width="100%" height="100%" viewBox="-10 20 360 252">
        <ShapePaths shapes={drawVocalTract(pointId)} />
        <Circle cx={x} cy={y} r={15} fill="none" stroke={PAINTS.cloth} strokeWidth={7} />
        <Circle cx={x} cy={y} r={15} fill="none" stroke={PAINTS.robeShade} strokeWidth={3.5} />
        <Circle
          cx={x}
          cy={y}
          r={4}
          fill={PAINTS.robeShade}
          stroke={PAINTS.cloth}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 360 / 252, borderRadius: RADIUS.card, overflow: 'hidden' },
});
