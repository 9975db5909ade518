import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../theme/tokens';
import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface ShortcutTileProps {
  icon: IconSource;
  label: string;
  tone?: Tone;
  onPress(): void;
}

/** One cell of a four-column grid. */
export function ShortcutTile({ icon, label, tone, onPress }: ShortcutTileProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '25%', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
});
