import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { StateView } from '../../ui';

export function NoResults({ onShowAll }: { onShowAll(): void }): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={MagnifyingGlassIcon}
      title={t('library.noResults.title')}
      message={t('library.noResults.message')}
      action={{ label: t('library.showAll'), onPress: onShowAll }}
    />
  );
}
