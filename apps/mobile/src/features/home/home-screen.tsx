import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { WithLocation } from '../location';
import { HomeContent } from './home-content';

export function HomeScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithLocation title={t('common.appName')} isTabRoot>
      {(location) => <HomeContent location={location} />}
    </WithLocation>
  );
}
