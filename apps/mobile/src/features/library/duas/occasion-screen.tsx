import { DUA_OCCASIONS } from '@islamic-all-one/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isAdhkarOccasion } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Screen } from '../../../ui';
import { MissingItem } from '../missing-item';
import { AdhkarScreen } from './adhkar-screen';
import { DuaListScreen } from './dua-list-screen';

export function OccasionScreen(): ReactNode {
  const { t } = useLocalization();
  const params = useLocalSearchParams<{ occasion: string }>();
  const occasion = DUA_OCCASIONS.find((name) => name === params.occasion);

  if (!occasion) {
    return (
      <Screen title={t('library.duas.title')}>
        <MissingItem />
      </Screen>
    );
  }
  if (isAdhkarOccasion(occasion)) return <AdhkarScreen occasion={occasion} />;
  return (
    <DuaListScreen
      title={t(`library.duas.occasions.${occasion}`)}
      isIncluded={(dua) => dua.occasions.includes(occasion)}
      emptyState={<MissingItem />}
    />
  );
}
