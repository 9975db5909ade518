import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { locationValue, useValue } from '../../store';
import { Screen } from '../../ui';
import { LocationNeeded } from '../location';
import { RamadanContent } from './ramadan-content';

export function RamadanScreen(): ReactNode {
  const { t } = useLocalization();
  const location = useValue(locationValue);
  if (location) return <RamadanContent location={location} />;
  return (
    <Screen title={t('ramadan.title')}>
      <LocationNeeded />
    </Screen>
  );
}
