import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countFastDays,
  FAST_STATES,
  getFastDayId,
  listRamadanDays,
  type RamadanDay,
} from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  fastDaysTable,
  hijriSettingsValue,
  useRows,
  useStore,
  useToday,
  useValue,
} from '../../store';
import { Button, Card, Divider, Row, SPACING, Text, PeriodHeader } from '../../ui';
import { FastDayCell } from './fast-day-cell';
import { FastDaySheet } from './fast-day-sheet';
import { FAST_STATE_STYLES } from './fast-state-styles';
import { MakeUpCard } from './make-up-card';
import { saveFastDay } from './save-fast-day';

const MAX_PAST_YEAR_COUNT = 80;

/** `latestYear` is the Hijri year of the current or coming Ramadan. */
export function FastTracker({ latestYear }: { latestYear: number }): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const today = useToday();
  const hijriSettings = useValue(hijriSettingsValue);
  const fastDaysById = useRows(fastDaysTable);
  const [year, setYear] = useState(latestYear);
  const [selectedDay, setSelectedDay] = useState<RamadanDay | null>(null);

  const fastDays = [...fastDaysById.values()];
  const ramadanDays = listRamadanDays(year, hijriSettings);
  // A moon-dependent day may be Eid, when fasting is forbidden, so it gets no shortcut.
  const unmarkedToday = ramadanDays.find(
    ({ date, day, isMoonDependent }) =>
      date === today && !isMoonDependent && !fastDaysById.has(getFastDayId(year, day)),
  );

  function markFasted({ day }: RamadanDay): void {
    saveFastDay(store, { ramadanYear: year, day, state: 'fasted', isMadeUp: false });
    haptics.playSuccess();
  }

  return (
    <>
      {unmarkedToday && (
        <Button label={t('ramadan.fastingToday')} onPress={() => markFasted(unmarkedToday)} />
      )}
      <Card isPadded={false}>
        <PeriodHeader
          period="year"
          title={t('ramadan.titleWithYear', { year })}
          isPreviousDisabled={year <= latestYear - MAX_PAST_YEAR_COUNT}
          isNextDisabled={year >= latestYear}
          onPrevious={() => setYear(year - 1)}
          onNext={() => setYear(year + 1)}
        />
        <View style={styles.grid}>
          {ramadanDays.map((ramadanDay) => (
            <FastDayCell
              key={ramadanDay.day}
              ramadanDay={ramadanDay}
              fastDay={fastDaysById.get(getFastDayId(year, ramadanDay.day))}
              today={today}
              onPress={() => setSelectedDay(ramadanDay)}
            />
          ))}
        </View>
        <Divider inset={SPACING.lg} />
        {ramadanDays.every(({ date }) => date > today) ? (
          <Text variant="label" color="textMuted" align="center" style={styles.footer}>
            {t('ramadan.notStarted')}
          </Text>
        ) : (
          <Row style={styles.footer}>
            {FAST_STATES.map((state) => (
              <View key={state} accessible style={styles.total}>
                <Text variant="heading" color={FAST_STATE_STYLES[state].tone} align="center">
                  {formatDigits(countFastDays(fastDays, year, state))}
                </Text>
                <Text variant="label" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
                  {t(`ramadan.states.${state}`)}
                </Text>
              </View>
            ))}
          </Row>
        )}
      </Card>
      <MakeUpCard fastDays={fastDays} />
      {selectedDay && (
        <FastDaySheet ramadanDay={selectedDay} onClose={() => setSelectedDay(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: { alignItems: 'flex-start', padding: SPACING.md },
  total: { flex: 1 },
});
