import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { type City, createCityLocation, searchCities } from '../../domain/city';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Button, ListCard, Screen, SearchField, Sheet, StateView, useRunAction } from '../../ui';
import { CityRow } from './city-row';
import { CoordinatesForm } from './coordinates-form';
import { GpsPrompt } from './gps-prompt';
import { useGpsRequest } from './use-gps-request';

interface LocationPickerProps {
  title: string;
  subtitle?: string;
  onSelect(location: LocationSetting): void;
}

/** A screen with the three ways to set a location: GPS, a city, or typed coordinates. */
export function LocationPicker({ onSelect, ...headerProps }: LocationPickerProps): ReactNode {
  const { t } = useLocalization();
  const runAction = useRunAction();
  const gpsRequest = useGpsRequest(onSelect);
  const [query, setQuery] = useState('');
  const [isCoordinatesFormOpen, setIsCoordinatesFormOpen] = useState(false);
  const deferredQuery = useDeferredValue(query.trim());
  const cities = useMemo(
    () => (deferredQuery === '' ? null : searchCities(deferredQuery)),
    [deferredQuery],
  );

  // The store rejects a time zone that is newer than the phone's data, such as Europe/Kyiv on Android 9.
  const selectCity = (city: City): void =>
    runAction(async () => onSelect(createCityLocation(city)));

  const changeQuery = (text: string): void => {
    gpsRequest.cancel();
    setQuery(text);
  };
  const openCoordinatesForm = (): void => {
    gpsRequest.cancel();
    setIsCoordinatesFormOpen(true);
  };
  const isLocating = gpsRequest.state === 'locating';

  return (
    <Screen
      {...headerProps}
      footer={
        cities === null && (
          <Button
            icon={NavigationArrowIcon}
            label={t(isLocating ? 'location.gps.locating' : 'location.gps.action')}
            isLoading={isLocating}
            onPress={() => void gpsRequest.start()}
          />
        )
      }
    >
      <SearchField label={t('location.searchLabel')} value={query} onChangeText={changeQuery} />
      {cities === null && <GpsPrompt state={gpsRequest.state} />}
      {cities?.length === 0 && (
        <StateView
          icon={MagnifyingGlassIcon}
          title={t('location.noResults.title')}
          message={t('location.noResults.message')}
        />
      )}
      {cities !== null && cities.length > 0 && (
        <ListCard>
          {cities.map((city) => (
            <CityRow key={city.id} city={city} onPress={() => selectCity(city)} />
          ))}
        </ListCard>
      )}
      <Button
        variant="plain"
        icon={CrosshairIcon}
        label={t('location.coordinates.title')}
        onPress={openCoordinatesForm}
      />
      <Sheet
        title={t('location.coordinates.title')}
        isOpen={isCoordinatesFormOpen}
        onClose={() => setIsCoordinatesFormOpen(false)}
      >
        <CoordinatesForm
          onSubmit={(location) => {
            setIsCoordinatesFormOpen(false);
            onSelect(location);
          }}
        />
      </Sheet>
    </Screen>
  );
}
