import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import {
  calculatePrayerDay,
  type InferenceResult,
  type PrayerDay,
  PRAYERS,
  type PrayerSettings,
} from '../../domain/prayer';
import { MINUTE_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { Banner, Button, ListCard, ListRow, Sheet } from '../../ui';
import { formatOffset } from './format-offset';
import { TimeText } from './time-text';

interface MatchResultSheetProps {
  result: InferenceResult;
  /** The day of the typed times, under the settings that are in force. */
  currentDay: PrayerDay;
  location: LocationSetting;
  onApply(settings: PrayerSettings): void;
  onClose(): void;
}

export function MatchResultSheet({
  result,
  currentDay,
  location,
  onApply,
  onClose,
}: MatchResultSheetProps): ReactNode {
  const { t, joinDetails } = useLocalization();

  if (result.kind !== 'matched') {
    const prayers =
      result.kind === 'outOfRange'
        ? joinDetails(...result.prayers.map((prayer) => t(`prayer.names.${prayer}`)))
        : '';
    return (
      <Sheet title={t(`prayer.match.${result.kind}.title`)} isOpen onClose={onClose}>
        <Banner message={t(`prayer.match.${result.kind}.message`, { prayers })} />
        <Button label={t('prayer.match.editTimes')} onPress={onClose} />
      </Sheet>
    );
  }

  const { settings } = result;
  const day = calculatePrayerDay(currentDay.date, location, settings);
  const sehriDelayMinutes = (day.sehriEnd.getTime() - currentDay.sehriEnd.getTime()) / MINUTE_MS;
  return (
    <Sheet
      title={t('prayer.match.matched')}
      isOpen
      onClose={onClose}
      footer={<Button label={t('prayer.match.apply')} onPress={() => onApply(settings)} />}
    >
      <ListCard>
        <ListRow
          title={t(`prayer.methods.${settings.method}`)}
          subtitle={`${t('prayer.calculation.asr')}: ${t(`prayer.asrMethods.${settings.asr}`)}`}
        />
        {PRAYERS.map((prayer) => (
          <ListRow
            key={prayer}
            title={t(`prayer.names.${prayer}`)}
            subtitle={
              settings.offsets[prayer] === 0 ? undefined : formatOffset(settings.offsets[prayer], t)
            }
            trailing={<TimeText time={day[prayer]} tz={location.tz} />}
          />
        ))}
      </ListCard>
      {sehriDelayMinutes > 0 && (
        <Banner message={t('prayer.match.sehriDelay', { minutes: sehriDelayMinutes })} />
      )}
    </Sheet>
  );
}
