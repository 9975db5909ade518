import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { StateView } from '../../ui';

export function LocationNeeded(): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={MapPinIcon}
      title={t('prayer.locationNeeded.title')}
      message={t('prayer.locationNeeded.message')}
      action={{
        label: t('prayer.locationNeeded.action'),
        onPress: () => router.push('/settings/location'),
      }}
    />
  );
}
