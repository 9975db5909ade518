import type { Icon as PhosphorIcon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/tokens';

/** Import each one from `phosphor-react-native/src/icons/<Name>`; the barrel bundles them all. */
export type IconSource = PhosphorIcon;

export interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'duotone' | 'fill';
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 24,
  color = 'text',
  weight = 'regular',
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const glyph = (
    <Glyph aria-hidden size={size} color={colors[color]} weight={weight} style={styles.glyph} />
  );
  // react-native-svg reads a transform in its own style as an SVG transform, so a View mirrors it.
  return isDirectional && direction === 'rtl' ? (
    <View style={styles.mirrored}>{glyph}</View>
  ) : (
    glyph
  );
}

const styles = StyleSheet.create({
  // A View's defaults. Without them, a browser paints the icon under an absolute sibling.
  glyph: { flexShrink: 0, position: 'relative' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
