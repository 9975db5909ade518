import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocalization } from '../../i18n';

const WIDTH = 390;
const HEIGHT = 110;

function createDomePath(centerX: number, baseY: number, radius: number): string {
  const tipY = baseY - radius * 1.45;
  const shoulderY = baseY - radius * 0.8;
  const neckY = baseY - radius * 1.05;
  const dome =
    `M${centerX - radius} ${HEIGHT}V${baseY}` +
    `C${centerX - radius * 1.2} ${shoulderY} ${centerX - radius * 0.3} ${neckY} ${centerX} ${tipY}` +
    `C${centerX + radius * 0.3} ${neckY} ${centerX + radius * 1.2} ${shoulderY} ${centerX + radius} ${baseY}V${HEIGHT}Z`;
  return `${dome}M${centerX - 0.7} ${tipY + 2}v-8h1.4v8Z`;
}

function createMinaretPath(centerX: number): string {
  return `M${centerX - 4} ${HEIGHT}V46h-2v-3h3V27h-1.5l4.5 -17l4.5 17h-1.5V43h3v3h-2V${HEIGHT}Z`;
}

const SKYLINE_PATH = [
  createDomePath(300, 72, 26),
  createDomePath(261, 84, 13),
  createDomePath(339, 84, 13),
  createDomePath(186, 97, 10),
  createMinaretPath(236),
  createMinaretPath(364),
  `M0 ${HEIGHT}V104H168V99H228V86H372V96H${WIDTH}V${HEIGHT}Z`,
].join('');

interface SkylineProps {
  color: string;
  opacity?: number;
  /** Distance from the bottom of the parent. */
  bottom?: number;
}

/** A mosque along the bottom of its parent, on the side that text does not start from. */
export function Skyline({ color, opacity = 1, bottom = 0 }: SkylineProps): ReactNode {
  const { direction } = useLocalization();
  return (
    <View style={[styles.skyline, { bottom, opacity }, direction === 'rtl' && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={SKYLINE_PATH} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', start: 0, end: 0, aspectRatio: WIDTH / HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
});
