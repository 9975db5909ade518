import { Stack } from 'expo-router';
import { ShieldSlashIcon } from 'phosphor-react-native/src/icons/ShieldSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Screen, StateView } from '../../ui';
import { PinProvider } from './pin/pin-provider';

/** Guards every wellbeing route, deep links included. */
export function WellbeingLayout(): ReactNode {
  const { t } = useLocalization();
  if (!useServices().wellbeing) {
    return (
      <Screen title={t('wellbeing.title')}>
        <StateView
          icon={ShieldSlashIcon}
          title={t('wellbeing.unavailable.title')}
          message={t('wellbeing.unavailable.message')}
        />
      </Screen>
    );
  }
  return (
    <PinProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </PinProvider>
  );
}
