import { router } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListRow } from '../../ui';

export function AlertDiagnosticsRow(): ReactNode {
  const { t } = useLocalization();
  return (
    <ListRow
      icon={BellRingingIcon}
      title={t('alerts.diagnostics.title')}
      subtitle={t('alerts.diagnostics.subtitle')}
      onPress={() => router.push('/alert-diagnostics')}
    />
  );
}
