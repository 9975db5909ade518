import type { ReactNode } from 'react';
import { calculatePrayerDay, PRAYERS } from '../../domain/prayer';
import { getPrayerState, isDayExcused, isDayPaused } from '../../domain/prayer-log';
import { type IsoDate, MINUTE_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useNow } from '../../services';
import { locationValue, prayerSettingsValue, useStore, useValue } from '../../store';
import { ListCard, SwitchRow } from '../../ui';
import { setDayExcused } from './prayer-log-actions';
import { PrayerRow } from './prayer-row';
import { usePrayerLog } from './use-prayer-log';

export function DayPrayers({ date }: { date: IsoDate }): ReactNode {
  const { t, formatTime } = useLocalization();
  const store = useStore();
  const log = usePrayerLog({ start: date, end: date });
  const now = useNow(MINUTE_MS);
  const location = useValue(locationValue);
  const settings = useValue(prayerSettingsValue);
  const prayerDay = location && calculatePrayerDay(date, location, settings);
  return (
    <ListCard>
      {PRAYERS.map((prayer) => (
        <PrayerRow
          key={prayer}
          date={date}
          prayer={prayer}
          state={getPrayerState(log, date, prayer)}
          upcomingTime={
            prayerDay && prayerDay[prayer] > now
              ? formatTime(prayerDay[prayer], location.tz)
              : undefined
          }
        />
      ))}
      {!isDayPaused(log, date) && (
        <SwitchRow
          title={t('prayerLog.excusedDay')}
          isOn={isDayExcused(log, date)}
          onChange={(isOn) => setDayExcused(store, date, isOn)}
        />
      )}
    </ListCard>
  );
}
