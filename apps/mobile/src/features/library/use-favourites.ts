import { libraryFavouritesTable, useRows } from '../../store';

export type FavouriteKind = 'hadith' | 'dua' | 'name';

export function getFavouriteRowId(kind: FavouriteKind, id: string): string {
  return `${kind}:${id}`;
}

/** Returns a predicate for the favourites among items of `kind`. */
export function useIsFavourite(kind: FavouriteKind): (item: { id: string }) => boolean {
  const favourites = useRows(libraryFavouritesTable);
  return ({ id }) => favourites.has(getFavouriteRowId(kind, id));
}
