import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import type { Tone } from '../theme/tokens';
import { Icon, type IconSource } from './icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Subtle`],
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={tone} weight="duotone" />
    </View>
  );
}
