import { router } from 'expo-router';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListRow } from '../../ui';
import { useSession } from './use-session';

/** The row in Settings that opens the account, or sign-in for a guest. */
export function AccountRow(): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  return (
    <ListRow
      icon={UserCircleIcon}
      title={user ? user.displayName || t('account.title') : t('account.signIn')}
      subtitle={user ? user.email : t('account.rowHint')}
      onPress={() => router.navigate(user ? '/account' : '/sign-in')}
    />
  );
}
