import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { navigateBack, StateView } from '../../ui';

export function MissingItem(): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={BookOpenIcon}
      title={t('library.missing.title')}
      message={t('library.missing.message')}
      action={{ label: t('common.back'), onPress: navigateBack }}
    />
  );
}
