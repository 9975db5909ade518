import { router } from 'expo-router';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { type ReactNode, useState } from 'react';
import { convertToHijriDate } from '../../domain/hijri';
import type { LocationSetting } from '../../domain/location';
import { calculatePrayerDay, calculatePrayerWindows } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { hijriSettingsValue, prayerSettingsValue, useValue } from '../../store';
import { Button, Deferred, IconButton, ListCard, ListRow, Screen } from '../../ui';
import { DateStrip } from './date-strip';
import { DayTimeline } from './day-timeline';
import { SunArc } from './sun-arc';
import { TimeText } from './time-text';
import { TimesNotes } from './times-notes';
import { MAX_DATE, MIN_DATE, useDateParameter } from './use-date-parameter';
import { usePrayerStatus } from './use-prayer-status';

const FAST_TIMES = ['sehriEnd', 'iftar'] as const;

export function PrayerTimesContent({ location }: { location: LocationSetting }): ReactNode {
  const { t, formatDate, formatHijriDate, joinDetails } = useLocalization();
  const { DatePicker } = useServices().pickers;
  const { date, today, setDate } = useDateParameter();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const settings = useValue(prayerSettingsValue);
  const hijriDate = convertToHijriDate(date, useValue(hijriSettingsValue));
  const { next } = usePrayerStatus(location);
  const day = calculatePrayerDay(date, location, settings);

  return (
    <Screen
      title={t('prayer.title')}
      subtitle={joinDetails(formatDate(date, 'long'), formatHijriDate(hijriDate))}
      actions={
        <>
          <IconButton
            icon={CalendarDotsIcon}
            label={t('prayer.chooseDate')}
            onPress={() => setIsDatePickerOpen(true)}
          />
          <IconButton
            icon={SlidersHorizontalIcon}
            label={t('prayer.calculation.title')}
            onPress={() => router.push('/settings/calculation')}
          />
        </>
      }
    >
      <DateStrip date={date} today={today} onChange={setDate} />
      {date !== today && (
        <Button
          variant="secondary"
          label={t('prayer.backToToday')}
          onPress={() => setDate(today)}
        />
      )}
      <SunArc day={day} />
      <TimesNotes days={[day]} location={location} />
      <DayTimeline
        day={day}
        windows={calculatePrayerWindows(date, location, settings)}
        tz={location.tz}
        next={next}
      />
      <Deferred>
        <ListCard>
          {FAST_TIMES.map((name) => (
            <ListRow
              key={name}
              title={t(`prayer.names.${name}`)}
              trailing={<TimeText time={day[name]} tz={location.tz} />}
            />
          ))}
        </ListCard>
        <Button
          variant="secondary"
          icon={TableIcon}
          label={t('prayer.timetable.title')}
          onPress={() => router.push({ pathname: '/timetable', params: { date } })}
        />
        <Button
          variant="secondary"
          icon={MosqueIcon}
          label={t('prayer.match.title')}
          onPress={() => router.push('/match-mosque')}
        />
      </Deferred>
      {isDatePickerOpen && (
        <DatePicker
          title={t('prayer.chooseDate')}
          value={date}
          minDate={MIN_DATE}
          maxDate={MAX_DATE}
          onCancel={() => setIsDatePickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsDatePickerOpen(false);
            setDate(pickedDate);
          }}
        />
      )}
    </Screen>
  );
}
