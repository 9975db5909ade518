import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';
import { convertToHijriDate } from '../../domain/hijri';
import { getLocationLabel } from '../../domain/location';
import { useLocalization } from '../../i18n';
import {
  hijriSettingsValue,
  locationValue,
  prayerSettingsValue,
  useToday,
  useValue,
} from '../../store';
import { ListCard, ListRow, SectionTitle } from '../../ui';
import { AlertDiagnosticsRow } from '../alerts';

export function PrayerSection(): ReactNode {
  const { t, language, formatHijriDate, joinDetails } = useLocalization();
  const location = useValue(locationValue);
  const { method, asr } = useValue(prayerSettingsValue);
  const hijriDate = convertToHijriDate(useToday(), useValue(hijriSettingsValue));
  return (
    <>
      <SectionTitle>{t('prayer.title')}</SectionTitle>
      <ListCard>
        <ListRow
          icon={MapPinIcon}
          title={t('location.title')}
          subtitle={
            location
              ? joinDetails(
                  getLocationLabel(location, language),
                  t(`location.sources.${location.source}`),
                )
              : t('prayer.locationNeeded.action')
          }
          onPress={() => router.push('/settings/location')}
        />
        <ListRow
          icon={SlidersHorizontalIcon}
          title={t('prayer.calculation.title')}
          subtitle={joinDetails(t(`prayer.methods.${method}`), t(`prayer.asrMethods.${asr}`))}
          onPress={() => router.push('/settings/calculation')}
        />
        <ListRow
          icon={MoonIcon}
          title={t('settings.hijri.title')}
          subtitle={formatHijriDate(hijriDate)}
          onPress={() => router.push('/settings/hijri')}
        />
        <AlertDiagnosticsRow />
      </ListCard>
    </>
  );
}
