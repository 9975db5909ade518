import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { WithLocation } from '../location';
import { MatchMosqueForm } from './match-mosque-form';

export function MatchMosqueScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithLocation title={t('prayer.match.title')}>
      {(location) => <MatchMosqueForm location={location} />}
    </WithLocation>
  );
}
