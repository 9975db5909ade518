import { type ReactNode, useState } from 'react';
import {
  listPrayerOccurrences,
  type Prayer,
  type PrayerDay,
  type PrayerOccurrence,
  type PrayerWindow,
} from '../../domain/prayer';
import { ListCard } from '../../ui';
import { PrayerRow } from './prayer-row';
import { PrayerSheet } from './prayer-sheet';
import { WindowRow } from './window-row';

interface DayTimelineProps {
  day: PrayerDay;
  windows: PrayerWindow[];
  tz: string;
  next: PrayerOccurrence;
}

/** The prayer before which each window is listed. Offsets do not change this order. */
const FOLLOWING_PRAYERS: Record<PrayerWindow['name'], Prayer> = {
  tahajjud: 'fajr',
  sunrise: 'dhuhr',
  ishraq: 'dhuhr',
  duha: 'dhuhr',
  zawal: 'dhuhr',
  sunset: 'maghrib',
};

export function DayTimeline({ day, windows, tz, next }: DayTimelineProps): ReactNode {
  const [openPrayer, setOpenPrayer] = useState<Prayer | null>(null);
  return (
    <>
      <ListCard>
        {listPrayerOccurrences(day).flatMap(({ prayer, date }) => [
          ...windows
            .filter(({ name }) => FOLLOWING_PRAYERS[name] === prayer)
            .map((window) => <WindowRow key={window.name} window={window} tz={tz} />),
          <PrayerRow
            key={prayer}
            day={day}
            prayer={prayer}
            tz={tz}
            isNext={next.prayer === prayer && next.date === date}
            onPress={() => setOpenPrayer(prayer)}
          />,
        ])}
      </ListCard>
      {openPrayer && (
        <PrayerSheet day={day} prayer={openPrayer} tz={tz} onClose={() => setOpenPrayer(null)} />
      )}
    </>
  );
}
