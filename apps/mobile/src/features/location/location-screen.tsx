import type { ReactNode } from 'react';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { locationValue, useStore, useValue } from '../../store';
import { applyCountryDefaults } from '../../tasks/apply-country-defaults';
import { navigateBack } from '../../ui';
import { LocationPicker } from './location-picker';

export function LocationScreen(): ReactNode {
  const { t, language } = useLocalization();
  const store = useStore();
  const currentLocation = useValue(locationValue);

  const selectLocation = (location: LocationSetting): void => {
    if (!currentLocation) applyCountryDefaults(store, location);
    store.setValue(locationValue, location);
    navigateBack();
  };

  return (
    <LocationPicker
      title={t('location.title')}
      subtitle={currentLocation ? getLocationLabel(currentLocation, language) : undefined}
      onSelect={selectLocation}
    />
  );
}
