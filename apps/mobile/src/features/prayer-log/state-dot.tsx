import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PrayerState } from '../../domain/prayer-log';
import { type ColorName, Icon, type IconSource, RADIUS, useTheme } from '../../ui';

const APPEARANCES: Record<
  PrayerState,
  { background: ColorName; glyph?: { icon: IconSource; color: ColorName } }
> = {
  prayed: { background: 'primary', glyph: { icon: CheckIcon, color: 'onPrimary' } },
  madeUp: { background: 'primarySubtle', glyph: { icon: ArrowClockwiseIcon, color: 'primary' } },
  missed: { background: 'dangerSubtle', glyph: { icon: XIcon, color: 'danger' } },
  excused: { background: 'accentSubtle', glyph: { icon: MinusIcon, color: 'accent' } },
  unmarked: { background: 'border' },
};

export function StateDot({ state, size }: { state: PrayerState; size: number }): ReactNode {
  const { colors } = useTheme();
  const { background, glyph } = APPEARANCES[state];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors[background],
      }}
    >
      {glyph && <Icon {...glyph} size={Math.round(size * 0.66)} weight="bold" />}
    </View>
  );
}
