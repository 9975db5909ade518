import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ALL_WEEKDAYS } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { Icon, MIN_TOUCH_SIZE, RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';
import { useOrderedWeekdays } from './use-ordered-weekdays';

/** The narrowest window in which seven touch targets fit on one line. */
const SINGLE_LINE_WIDTH = ALL_WEEKDAYS.length * MIN_TOUCH_SIZE + 2 * SPACING.md;

interface WeekdayFieldProps {
  value: number[];
  onChange(days: number[]): void;
}

export function WeekdayField({ value, onChange }: WeekdayFieldProps): ReactNode {
  const { t, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  const weekdays = useOrderedWeekdays();
  const isSingleLine = useWindowDimensions().width >= SINGLE_LINE_WIDTH;
  const toggleDay = (toggledDay: number): void =>
    onChange(
      ALL_WEEKDAYS.filter((day) =>
        day === toggledDay ? !value.includes(day) : value.includes(day),
      ),
    );
  return (
    <View style={styles.field}>
      <Row gap={0} style={styles.days}>
        {weekdays.map((day) => {
          const isSelected = value.includes(day);
          const color = isSelected ? 'onPrimary' : 'textMuted';
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              label={formatWeekday(day)}
              onPress={() => toggleDay(day)}
              style={[styles.target, isSingleLine ? { flex: 1 } : { width: '25%' }]}
            >
              <View
                style={[
                  styles.day,
                  {
                    backgroundColor: isSelected ? colors.primary : colors.surface,
                    borderColor: isSelected ? colors.primary : colors.border,
                  },
                ]}
              >
                <Text
                  variant="caption"
                  weight="medium"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {formatWeekday(day)}
                </Text>
                <Icon icon={isSelected ? CheckIcon : MinusIcon} size={14} color={color} />
              </View>
            </Touchable>
          );
        })}
      </Row>
      {value.length === 0 && (
        <Text role="alert" variant="label" color="danger">
          {t('reminders.errors.days')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  days: { flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  target: { padding: 3 },
  day: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
});
