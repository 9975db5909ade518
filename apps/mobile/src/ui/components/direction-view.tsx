import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../../domain/language';

/** Lays its children out in `direction`. Phones read the style, and react-native-web the prop. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactNode {
  return <View {...props} {...{ dir: direction }} style={[{ direction }, style]} />;
}
