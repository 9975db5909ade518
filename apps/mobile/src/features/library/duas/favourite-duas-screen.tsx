import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { NoFavourites } from '../no-favourites';
import { useIsFavourite } from '../use-favourites';
import { DuaListScreen } from './dua-list-screen';

export function FavouriteDuasScreen(): ReactNode {
  const { t } = useLocalization();
  const isFavourite = useIsFavourite('dua');
  return (
    <DuaListScreen
      title={t('library.favourites.title')}
      isIncluded={isFavourite}
      emptyState={<NoFavourites onShowAll={() => router.dismissTo('/duas')} />}
    />
  );
}
