import type { ReactNode } from 'react';
import { type City, getCountryName } from '../../domain/city';
import { useLocalization } from '../../i18n';
import { ListRow } from '../../ui';

export function CityRow({ city, onPress }: { city: City; onPress(): void }): ReactNode {
  const { language, joinDetails } = useLocalization();
  const translatedName = city.translatedNames[language];
  // Region names exist in Latin script only. A city with a translated name is known without one.
  const regionName = translatedName || city.regionName === city.name ? '' : city.regionName;
  const area = joinDetails(regionName, getCountryName(city.countryCode, language));
  return <ListRow title={translatedName ?? city.name} subtitle={area} onPress={onPress} />;
}
