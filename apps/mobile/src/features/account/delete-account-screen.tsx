import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ChatsIcon } from 'phosphor-react-native/src/icons/Chats';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { deleteAccount } from '../../tasks/session';
import {
  Button,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  StateView,
  Text,
  useRunAction,
} from '../../ui';
import { useShowError } from '../api';
import { SignInNeeded } from './sign-in-needed';
import { useSession } from './use-session';

const SECTIONS = [
  {
    name: 'deleted',
    tone: 'danger',
    items: [
      { name: 'profile', icon: UserIcon },
      { name: 'community', icon: ChatsIcon },
    ],
  },
  {
    name: 'kept',
    tone: 'primary',
    items: [
      { name: 'phone', icon: DeviceMobileIcon },
      { name: 'orders', icon: PackageIcon },
      { name: 'premium', icon: CrownIcon },
    ],
  },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  const user = useSession();
  const runAction = useRunAction();
  const deletion = useMutation({
    mutationFn: () => deleteAccount({ services, store }),
    onError: useShowError(),
  });
  const title = t('account.deletion.title');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  if (deletion.isSuccess) {
    return (
      <Screen title={title}>
        <StateView
          icon={CheckCircleIcon}
          title={t('account.deletion.doneTitle')}
          message={t('account.deletion.doneMessage')}
          action={{ label: t('common.done'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  if (!user && !deletion.isPending) {
    return (
      <Screen title={title}>
        <SignInNeeded message={t('account.deletion.signInNeeded')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={user?.email}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.action')}
          isLoading={deletion.isPending}
          onPress={() => runAction(confirmDeletion)}
        />
      }
    >
      <Text color="textMuted">{t('account.deletion.message')}</Text>
      {SECTIONS.flatMap(({ name, tone, items }) => [
        <SectionTitle key={`${name}-title`}>{t(`account.deletion.${name}`)}</SectionTitle>,
        <ListCard key={name}>
          {items.map((item) => (
            <ListRow
              key={item.name}
              icon={item.icon}
              tone={tone}
              title={t(`account.deletion.items.${item.name}.title`)}
              subtitle={t(`account.deletion.items.${item.name}.message`)}
            />
          ))}
        </ListCard>,
      ])}
    </Screen>
  );
}
