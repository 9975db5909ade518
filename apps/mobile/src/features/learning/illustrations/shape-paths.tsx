import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PAINTS, type Shape, OUTLINE_WIDTH } from './shape';

export function ShapePaths({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  return shapes.map(({ path, fill, stroke, strokeWidth = OUTLINE_WIDTH, transform }, index) => (
    <Path
      key={index}
      d={path}
      fill={fill ? PAINTS[fill] : 'none'}
      stroke={stroke && PAINTS[stroke]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={transform}
    />
  ));
}
