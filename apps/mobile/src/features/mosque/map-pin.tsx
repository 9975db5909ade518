import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, RADIUS, useTheme } from '../../ui';

const PINS = {
  position: { size: 20, color: 'accent' },
  distant: { size: 16, color: 'primary' },
  mosque: { size: 28, color: 'primary' },
  selected: { size: 38, color: 'accent' },
} as const;

export type PinKind = keyof typeof PINS;

export function MapPin({ kind }: { kind: PinKind }): ReactNode {
  const { colors } = useTheme();
  const { size, color } = PINS[kind];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: kind === 'position' ? 4 : 2,
        borderColor: kind === 'position' ? colors.gold : colors.surface,
        backgroundColor: colors[color],
      }}
    >
      {(kind === 'mosque' || kind === 'selected') && (
        <Icon icon={MosqueIcon} size={size * 0.55} color="onPrimary" weight="fill" />
      )}
    </View>
  );
}
