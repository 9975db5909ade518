import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListRow } from '../../ui';
import { useOwedPrayers } from './use-owed-prayers';

/** The number of prayers to make up. Counting them reads the whole log. */
export function MakeUpRow(): ReactNode {
  const { t, formatNumber } = useLocalization();
  return (
    <ListRow
      icon={ArrowClockwiseIcon}
      title={t('prayerLog.makeUp.title')}
      value={formatNumber(useOwedPrayers().total)}
      onPress={() => router.push('/prayer-log/make-up')}
    />
  );
}
