import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { locationValue, useValue } from '../../store';
import { Screen } from '../../ui';
import { LocationNeeded } from '../location';
import { HomeContent } from './home-content';

export function HomeScreen(): ReactNode {
  const { t } = useLocalization();
  const location = useValue(locationValue);
  if (location) return <HomeContent location={location} />;
  return (
    <Screen title={t('common.appName')} isTabRoot>
      <LocationNeeded />
    </Screen>
  );
}
