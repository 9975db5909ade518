import { router } from 'expo-router';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Banner } from '../../ui';
import { SchedulingFailureBanner } from './scheduling-failure-banner';
import { useAlertStatus } from './use-alert-status';

/** Shows the most serious reason why alerts would not arrive on time, or nothing. */
export function AlertsBanner(): ReactNode {
  const { t } = useLocalization();
  const { status, requestPermission, openSetting } = useAlertStatus();
  const diagnosticsAction = {
    label: t('alerts.diagnostics.title'),
    onPress: () => router.push('/alert-diagnostics'),
  };

  if (status && status.permission !== 'granted') {
    return (
      <Banner
        icon={BellSlashIcon}
        title={t('alerts.banner.permissionTitle')}
        message={t('alerts.checks.permission.problem')}
        actions={[
          { label: t('alerts.checks.permission.action'), onPress: requestPermission },
          diagnosticsAction,
        ]}
      />
    );
  }
  return (
    <>
      <SchedulingFailureBanner />
      {status?.exactAlarms === 'blocked' && (
        <Banner
          icon={AlarmIcon}
          title={t('alerts.banner.exactAlarmsTitle')}
          message={t('alerts.checks.exactAlarms.problem')}
          actions={[
            {
              label: t('alerts.checks.exactAlarms.action'),
              onPress: () => openSetting('exactAlarms'),
            },
            diagnosticsAction,
          ]}
        />
      )}
    </>
  );
}
