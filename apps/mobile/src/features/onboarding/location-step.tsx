import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { locationValue, useStore } from '../../store';
import { applyCountryDefaults } from '../../tasks/apply-country-defaults';
import { LocationPicker } from '../location';

export function LocationStep(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();

  const selectLocation = (location: LocationSetting): void => {
    applyCountryDefaults(store, location);
    store.setValue(locationValue, location);
    router.navigate('/onboarding/calculation');
  };

  return <LocationPicker title={t('onboarding.locationTitle')} onSelect={selectLocation} />;
}
