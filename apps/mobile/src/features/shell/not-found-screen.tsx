import { router } from 'expo-router';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Screen, StateView } from '../../ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('common.appName')}>
      <StateView
        icon={SignpostIcon}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
