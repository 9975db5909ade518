import { router } from 'expo-router';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListRow } from '../../../ui';

export function BlockedUsersRow(): ReactNode {
  const { t } = useLocalization();
  return (
    <ListRow
      icon={ProhibitIcon}
      title={t('feed.block.listTitle')}
      onPress={() => router.navigate('/community/blocked')}
    />
  );
}
