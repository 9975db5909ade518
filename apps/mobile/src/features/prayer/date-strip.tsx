import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { addDays, getDayOfMonth, getWeekday, type IsoDate, listDates } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { MIN_TOUCH_SIZE, RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';

/** The narrowest window in which seven touch targets fit. */
const FULL_WEEK_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * SPACING.md;

interface DateStripProps {
  date: IsoDate;
  today: IsoDate;
  onChange(date: IsoDate): void;
}

/** The seven days around `date`, or five on a narrow phone. */
export function DateStrip({ date, today, onChange }: DateStripProps): ReactNode {
  const { t, formatDate, formatDigits, formatWeekday } = useLocalization();
  const { colors } = useTheme();
  const daysOnEachSide = useWindowDimensions().width >= FULL_WEEK_WIDTH ? 3 : 2;
  return (
    <Row gap={0} role="radiogroup" aria-label={t('prayer.chooseDate')} style={styles.strip}>
      {listDates(addDays(date, -daysOnEachSide), 2 * daysOnEachSide + 1).map((stripDate) => {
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
