import { router } from 'expo-router';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { StateView } from '../../ui';

/** The state of a screen that a guest cannot use. `message` says what signing in gives. */
export function SignInNeeded({ message }: { message?: string }): ReactNode {
  const { t } = useLocalization();
  return (
    <StateView
      icon={UserCircleIcon}
      title={t('account.signInNeeded')}
      message={message ?? t('account.benefit')}
      action={{ label: t('account.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
