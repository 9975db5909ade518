import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import { calculatePrayerDay } from '../../domain/prayer';
import { listRamadanDays } from '../../domain/ramadan';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, prayerSettingsValue, useToday, useValue } from '../../store';
import { Card, Divider, IconButton, Row, SPACING, Text, useTextActions } from '../../ui';
import { TimesNotes } from '../prayer';
import { TimetableRow } from './timetable-row';

const FOOTNOTE_MARK = '*';

function getRowVariant(date: IsoDate, today: IsoDate): 'past' | 'today' | 'future' {
  if (date === today) return 'today';
  return date < today ? 'past' : 'future';
}

interface TimetableProps {
  year: number;
  location: LocationSetting;
}

export function Timetable({ year, location }: TimetableProps): ReactNode {
  const { t, language, formatDate, formatDigits, formatTime, joinDetails } = useLocalization();
  const { shareText } = useTextActions();
  const today = useToday();
  const prayerSettings = useValue(prayerSettingsValue);
  const ramadanDays = listRamadanDays(year, useValue(hijriSettingsValue));
  const city = getLocationLabel(location, language);
  const method = t('ramadan.timetable.method', {
    method: t(`prayer.methods.${prayerSettings.method}`),
  });

  const rows = ramadanDays.map(({ day, date, isMoonDependent }) => {
    const prayerDay = calculatePrayerDay(date, location, prayerSettings);
    const texts = {
      day: formatDigits(day) + (isMoonDependent ? FOOTNOTE_MARK : ''),
      date: formatDate(date, 'short'),
      sehriEnd: formatTime(prayerDay.sehriEnd, location.tz, { omitDayPeriod: true }),
      iftar: formatTime(prayerDay.iftar, location.tz, { omitDayPeriod: true }),
    };
    return {
      prayerDay,
      cells: [texts.day, texts.date, texts.sehriEnd, texts.iftar],
      line: t('ramadan.timetable.line', texts),
    };
  });
  const hasMoonDependentDay = ramadanDays.some(({ isMoonDependent }) => isMoonDependent);
  const notes = [
    ...(hasMoonDependentDay ? [`${FOOTNOTE_MARK} ${t('ramadan.moonDependent')}`] : []),
    t('ramadan.timetable.sightingNote'),
  ];

  function shareTimetable(): void {
    const heading = joinDetails(t('ramadan.titleWithYear', { year }), city, method);
    shareText([heading, '', ...rows.map(({ line }) => line), '', ...notes].join('\n'));
  }

  return (
    <>
      <TimesNotes days={rows.map(({ prayerDay }) => prayerDay)} location={location} />
      <Card isPadded={false}>
        <Row style={styles.heading}>
          <View style={styles.titles}>
            <Text role="heading" weight="semibold">
              {city}
            </Text>
            <Text variant="caption" color="textMuted">
              {method}
            </Text>
          </View>
          <IconButton
            icon={ShareNetworkIcon}
            color="primary"
            label={t('ramadan.timetable.share')}
            onPress={shareTimetable}
          />
        </Row>
        <Divider inset={SPACING.lg} />
        <View style={styles.table}>
          <TimetableRow
            variant="header"
            cells={[
              t('ramadan.timetable.day'),
              t('ramadan.timetable.date'),
              t('prayer.names.sehriEnd'),
              t('prayer.names.iftar'),
            ]}
          />
          {rows.map(({ prayerDay: { date }, cells, line }, index) => (
            <TimetableRow
              key={date}
              cells={cells}
              label={line}
              isShaded={index % 2 === 0}
              variant={getRowVariant(date, today)}
            />
          ))}
        </View>
      </Card>
      {notes.map((note) => (
        <Text key={note} variant="label" color="textMuted" style={styles.note}>
          {note}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
  table: { padding: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
});
