import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { WithLocation } from '../location';
import { PrayerTimesContent } from './prayer-times-content';

export function PrayerTimesScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithLocation title={t('prayer.title')}>
      {(location) => <PrayerTimesContent location={location} />}
    </WithLocation>
  );
}
