import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { WithLocation } from '../location';
import { MosqueSearch } from './mosque-search';

export function MosquesScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithLocation title={t('mosque.title')}>
      {(location) => <MosqueSearch location={location} />}
    </WithLocation>
  );
}
