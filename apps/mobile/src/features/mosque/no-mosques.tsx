import { router } from 'expo-router';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { RADIUS_OPTIONS_KM } from '../../domain/mosque';
import { useLocalization } from '../../i18n';
import { StateView } from '../../ui';

interface NoMosquesProps {
  radiusKm: number;
  onChangeRadius(radiusKm: number): void;
}

export function NoMosques({ radiusKm, onChangeRadius }: NoMosquesProps): ReactNode {
  const { t } = useLocalization();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
  const title = t('mosque.empty.title', { radiusKm });
  if (widerRadiusKm === undefined) {
    return (
      <StateView
        icon={MosqueIcon}
        title={title}
        message={t('mosque.empty.uncovered')}
        action={{
          label: t('mosque.empty.changeLocation'),
          onPress: () => router.push('/settings/location'),
        }}
      />
    );
  }
  return (
    <StateView
      icon={MosqueIcon}
      title={title}
      message={t('mosque.empty.message')}
      action={{
        label: t('mosque.empty.widen', { radiusKm: widerRadiusKm }),
        onPress: () => onChangeRadius(widerRadiusKm),
      }}
    />
  );
}
