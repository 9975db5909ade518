import type { UseQueryResult } from '@tanstack/react-query';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListSkeleton, StateView } from '../../ui';

/** The loading, offline and empty states while no reciter is stored. */
export function NoReciters({ refresh }: { refresh: UseQueryResult }): ReactNode {
  const { t } = useLocalization();
  if (refresh.isFetching) return <ListSkeleton rowCount={2} />;
  const key = refresh.isSuccess ? 'recitation.failures.noReciter' : 'recitation.recitersOffline';
  return (
    <StateView
      icon={refresh.isSuccess ? WaveformIcon : WifiSlashIcon}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t('common.retry'), onPress: () => void refresh.refetch() }}
    />
  );
}
