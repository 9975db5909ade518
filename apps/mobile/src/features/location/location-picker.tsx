import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { type City, createCityLocation, searchCities } from '../../domain/city';
import type { LocationSetting } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Button, ListCard, SearchField, Sheet, StateView, useRunAction } from '../../ui';
import { CityRow } from './city-row';
import { CoordinatesForm } from './coordinates-form';
import { GpsPrompt } from './gps-prompt';

/** The three ways to set a location: GPS, a city, or typed coordinates. */
export function LocationPicker({
  onSelect,
}: {
  onSelect(location: LocationSetting): void;
}): ReactNode {
  const { t } = useLocalization();
  const runAction = useRunAction();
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

  return (
    <>
      <SearchField label={t('location.searchLabel')} value={query} onChangeText={setQuery} />
      {cities === null && <GpsPrompt onLocated={onSelect} />}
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
        onPress={() => setIsCoordinatesFormOpen(true)}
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
    </>
  );
}
