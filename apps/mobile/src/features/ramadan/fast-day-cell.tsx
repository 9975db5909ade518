import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FastDay, RamadanDay } from '../../domain/ramadan';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Icon, MIN_TOUCH_SIZE, RADIUS, Text, Touchable, useTheme } from '../../ui';
import { FAST_STATE_STYLES } from './fast-state-styles';

interface FastDayCellProps {
  ramadanDay: RamadanDay;
  fastDay: FastDay | undefined;
  today: IsoDate;
  onPress(): void;
}

export function FastDayCell({ ramadanDay, fastDay, today, onPress }: FastDayCellProps): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { colors } = useTheme();
  const { day, date, isMoonDependent } = ramadanDay;
  const stateStyle = fastDay && FAST_STATE_STYLES[fastDay.state];
  const stateIcon = fastDay?.isMadeUp ? ArrowClockwiseIcon : stateStyle?.icon;
  const icon = stateIcon ?? (isMoonDependent ? MoonIcon : undefined);
  const color = stateStyle?.tone ?? 'text';
  const label = [
    t('ramadan.day', { day }),
    t(`ramadan.states.${fastDay?.state ?? 'none'}`),
    fastDay?.isMadeUp && t('ramadan.makeUp.done'),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      // A change of the Hijri adjustment can move a marked day into the future.
      disabled={date > today && !fastDay}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          {
            backgroundColor: stateStyle ? colors[`${stateStyle.tone}Subtle`] : colors.background,
            borderColor: date === today ? colors.primary : 'transparent',
          },
        ]}
      >
        <Text variant="label" weight="medium" color={color} maxFontSizeMultiplier={1.4}>
          {formatDigits(day)}
        </Text>
        {icon && <Icon icon={icon} size={14} color={color} weight="bold" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Six columns, or five where six would be narrower than a touch target.
  target: { flexGrow: 1, flexBasis: '16.66%', minWidth: MIN_TOUCH_SIZE, padding: 3 },
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
  },
});
