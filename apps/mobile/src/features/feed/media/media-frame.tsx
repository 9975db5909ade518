import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../ui';

// A taller picture would fill the screen, and a wider one would be a strip.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

interface MediaFrameProps {
  size: { width: number; height: number };
  children: ReactNode;
}

/** Reserves the space of a post's media, so that the list does not shift when it loads. */
export function MediaFrame({ size, children }: MediaFrameProps): ReactNode {
  const aspectRatio = Math.min(
    Math.max(size.width / size.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return <View style={[styles.frame, { aspectRatio }]}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.small, overflow: 'hidden' } });
