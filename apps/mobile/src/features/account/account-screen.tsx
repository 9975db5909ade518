import { router } from 'expo-router';
import { DoorOpenIcon } from 'phosphor-react-native/src/icons/DoorOpen';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { LANGUAGE_OPTIONS, useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { languageValue, useStore } from '../../store';
import { signOut } from '../../tasks/session';
import { Banner, Deferred, ListCard, ListRow, Screen, SelectRow, useRunAction } from '../../ui';
import { NameEditor } from './name-editor';
import { ProfileCard } from './profile-card';
import { SignInNeeded } from './sign-in-needed';
import { useSession } from './use-session';

/** The route hands in the parts of features that depend on this one. */
interface AccountScreenProps {
  avatar: ReactNode;
  /** More rows, after the language. */
  children?: ReactNode;
}

export function AccountScreen({ avatar, children }: AccountScreenProps): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const user = useSession();
  const runAction = useRunAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await signOut({ services, store });
  }

  if (!user) {
    return (
      <Screen title={t('account.title')}>
        <SignInNeeded />
      </Screen>
    );
  }
  return (
    <Screen title={t('account.title')}>
      <ProfileCard user={user} avatar={avatar} />
      <Deferred>
        {user.isSuspended ? (
          <Banner tone="danger" message={t('api.apiErrors.account_suspended')} />
        ) : (
          <NameEditor displayName={user.displayName} />
        )}
        <ListCard>
          <SelectRow
            icon={TranslateIcon}
            title={t('account.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => store.setValue(languageValue, value)}
          />
          {children}
        </ListCard>
        <ListCard>
          <ListRow
            icon={DoorOpenIcon}
            title={t('account.signOut.action')}
            trailing={null}
            onPress={() => runAction(confirmSignOut)}
          />
          <ListRow
            icon={TrashIcon}
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => router.push('/account/delete')}
          />
        </ListCard>
      </Deferred>
    </Screen>
  );
}
