import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { StateView } from '../../ui';

export function NoFavourites({ onShowAll }: { onShowAll(): void }): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={HeartIcon}
      title={t('library.favourites.emptyTitle')}
      message={t('library.favourites.emptyMessage')}
      action={{ label: t('library.showAll'), onPress: onShowAll }}
    />
  );
}
