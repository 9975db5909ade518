import type { ReactNode } from 'react';
import type { Prayer, PrayerDay } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { ListCard, Sheet } from '../../ui';
import { PrayerAlertOptions } from '../alerts';
import { OffsetRow } from './offset-row';

interface PrayerSheetProps {
  day: PrayerDay;
  prayer: Prayer;
  tz: string;
  onClose(): void;
}

/** One prayer's alert and offset. Both apply to every day. */
export function PrayerSheet({ day, prayer, tz, onClose }: PrayerSheetProps): ReactNode {
  const { t, formatTime } = useLocalization();
  return (
    <Sheet title={t(`prayer.names.${prayer}`)} isOpen onClose={onClose}>
      <PrayerAlertOptions prayer={prayer} />
      <ListCard>
        <OffsetRow
          prayer={prayer}
          title={t('prayer.offset.title')}
          subtitle={formatTime(day[prayer], tz)}
        />
      </ListCard>
    </Sheet>
  );
}
