import type { IllustrationId } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, useTheme } from '../../../ui';
import { OCCASION_SCENES } from './occasion-scenes';
import { PRAYER_POSTURES } from './prayer-postures';
import { PURIFICATION_SCENES } from './purification-scenes';
import type { Shape } from './shape';
import { ShapePaths } from './shape-paths';

const DRAWINGS: Record<IllustrationId, Shape[]> = {
  ...PRAYER_POSTURES,
  ...PURIFICATION_SCENES,
  ...OCCASION_SCENES,
};

const MIHRAB_PATH = 'M66 204V92C66 44 128 34 160 6C192 34 254 44 254 92V204z';
/** Behind a close-up of a head, the mihrab's point would look like a hat. */
const CIRCLE_PATH = 'M60 108a100 100 0 1 0 200 0a100 100 0 1 0 -200 0z';

interface IllustrationProps {
  id: IllustrationId;
  /** Crops the drawing to a square of this size. Without it, the drawing fills the width. */
  thumbnailSize?: number;
}

/** Decorative: the text beside it says the same. It never mirrors, because right and left matter. */
export function Illustration({ id, thumbnailSize }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const frame = thumbnailSize
    ? { width: thumbnailSize, height: thumbnailSize, borderRadius: RADIUS.button }
    : styles.fullWidth;
  const backdropPath = id in PURIFICATION_SCENES ? CIRCLE_PATH : MIHRAB_PATH;
  return (
    <View
      aria-hidden
      style={[frame, { overflow: 'hidden', backgroundColor: colors.primarySubtle }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
        {!thumbnailSize && <Path d={backdropPath} fill={colors.primary} fillOpacity={0.1} />}
        <ShapePaths shapes={DRAWINGS[id]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%', aspectRatio: 320 / 200, borderRadius: RADIUS.card },
});
