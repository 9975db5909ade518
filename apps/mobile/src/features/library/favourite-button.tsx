import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { libraryFavouritesTable, useRow, useStore } from '../../store';
import { IconButton } from '../../ui';
import { type FavouriteKind, getFavouriteRowId } from './use-favourites';

export function FavouriteButton({ kind, id }: { kind: FavouriteKind; id: string }): ReactNode {
  const { t } = useLocalization();
  const { clock, haptics } = useServices();
  const store = useStore();
  const rowId = getFavouriteRowId(kind, id);
  const isFavourite = useRow(libraryFavouritesTable, rowId) !== undefined;

  function toggleFavourite(): void {
    haptics.playSelection();
    if (isFavourite) store.deleteRow(libraryFavouritesTable, rowId);
    else store.setRow(libraryFavouritesTable, rowId, { addedAt: clock.getNow().toISOString() });
  }

  return (
    <IconButton
      icon={HeartIcon}
      size={22}
      weight={isFavourite ? 'fill' : 'regular'}
      color={isFavourite ? 'danger' : 'textMuted'}
      label={t(isFavourite ? 'library.favourites.remove' : 'library.favourites.add')}
      onPress={toggleFavourite}
    />
  );
}
