import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { isMonitoringEnabledValue, useStore, useValue } from '../../store';
import { SwitchRow } from '../../ui';

export function MonitoringRow(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  return (
    <SwitchRow
      icon={BugIcon}
      title={t('settings.monitoring.title')}
      subtitle={t('settings.monitoring.description')}
      isOn={useValue(isMonitoringEnabledValue)}
      onChange={(isOn) => store.setValue(isMonitoringEnabledValue, isOn)}
    />
  );
}
