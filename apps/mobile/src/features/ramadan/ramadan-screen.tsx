import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { WithLocation } from '../location';
import { RamadanContent } from './ramadan-content';

export function RamadanScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithLocation title={t('ramadan.title')}>
      {(location) => <RamadanContent location={location} />}
    </WithLocation>
  );
}
