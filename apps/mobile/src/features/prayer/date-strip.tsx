import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, getDayOfMonth, getWeekday, type IsoDate, listDates } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';

const DAYS_ON_EACH_SIDE = 3;

interface DateStripProps {
  date: IsoDate;
  today: IsoDate;
  onChange(date: IsoDate): void;
}

/** The week around `date`. */
export function DateStrip({ date, today, onChange }: DateStripProps): ReactNode {
  const { t, formatDate, formatDigits, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  return (
    <Row gap={0} role="radiogroup" aria-label={t('prayer.chooseDate')} style={styles.strip}>
      {listDates(addDays(date, -DAYS_ON_EACH_SIDE), 2 * DAYS_ON_EACH_SIDE + 1).map((stripDate) => {
        const isSelected = stripDate === date;
        return (
          <Touchable
            key={stripDate}
            role="radio"
            aria-checked={isSelected}
            label={formatDate(stripDate, 'full')}
            onPress={() => onChange(stripDate)}
            style={[
              styles.day,
              stripDate === today && { borderColor: colors.primary },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="caption"
              align="center"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(getWeekday(stripDate))}
            </Text>
            <Text
              weight="semibold"
              align="center"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {formatDigits(getDayOfMonth(stripDate))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.xs },
  day: {
    flex: 1,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
