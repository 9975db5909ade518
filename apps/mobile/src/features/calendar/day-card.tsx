import { router } from 'expo-router';
import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { getFastingDay, listEvents } from '../../domain/calendar';
import { convertToHijriDate } from '../../domain/hijri';
import { calculatePrayerDay, PRAYERS } from '../../domain/prayer';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { locationValue, prayerSettingsValue, useValue } from '../../store';
import { ListCard, ListRow, SPACING, Touchable } from '../../ui';
import { PrayerStrip } from '../prayer';
import { getEventIcon } from './get-event-icon';
import { useEventOptions } from './use-event-options';

/** The events, the fasting ruling and the prayer times of `date`. */
export function DayCard({ date }: { date: IsoDate }): ReactNode {
  const { t, formatDate, formatHijriDate, formatTime } = useLocalization();
  const options = useEventOptions();
  const location = useValue(locationValue);
  const prayerSettings = useValue(prayerSettingsValue);
  const fastingDay = getFastingDay(date, options.hijriSettings);
  const prayerDay = location && calculatePrayerDay(date, location, prayerSettings);

  return (
    <ListCard>
      <ListRow
        title={formatDate(date, 'full')}
        subtitle={formatHijriDate(convertToHijriDate(date, options.hijriSettings))}
      />
      {listEvents(date, options).map((event) => (
        <ListRow
          key={event.name}
          icon={getEventIcon(event)}
          tone="accent"
          title={t(`calendar.events.${event.name}`)}
          subtitle={event.isNight ? t('calendar.beginsAtSunset') : undefined}
        />
      ))}
      {fastingDay && (
        <ListRow
          icon={fastingDay.ruling === 'forbidden' ? ProhibitIcon : BowlFoodIcon}
          tone={fastingDay.ruling === 'forbidden' ? 'danger' : 'primary'}
          title={t(`calendar.rulings.${fastingDay.ruling}`)}
          subtitle={t(`calendar.fasts.${fastingDay.reason}`)}
        />
      )}
      {location && prayerDay ? (
        <Touchable
          label={`${t('prayer.title')}: ${PRAYERS.map((prayer) => `${t(`prayer.names.${prayer}`)} ${formatTime(prayerDay[prayer], location.tz)}`).join(', ')}`}
          onPress={() => router.push({ pathname: '/prayer-times', params: { date } })}
          style={{ padding: SPACING.xs }}
        >
          <PrayerStrip day={prayerDay} tz={location.tz} />
        </Touchable>
      ) : (
        <ListRow
          icon={MapPinIcon}
          title={t('prayer.locationNeeded.action')}
          subtitle={t('calendar.locationNeeded')}
          onPress={() => router.push('/settings/location')}
        />
      )}
    </ListCard>
  );
}
