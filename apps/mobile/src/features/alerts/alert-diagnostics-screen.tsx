import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { sendTestAlert } from '../../tasks/send-test-alert';
import {
  Banner,
  Button,
  ErrorState,
  ListCard,
  ListSkeleton,
  RADIUS,
  Screen,
  Skeleton,
  SPACING,
  Text,
  useRunAction,
} from '../../ui';
import { DiagnosticRow, type DiagnosticRowProps } from './diagnostic-row';
import { DiagnosticSummary } from './diagnostic-summary';
import { UpcomingAlertList } from './upcoming-alert-list';
import { useAlertStatus } from './use-alert-status';
import { useUpcomingAlerts } from './use-upcoming-alerts';

const DELIVERY_SETTINGS = ['exactAlarms', 'sound', 'alarmVolume', 'battery'] as const;

export function AlertDiagnosticsScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const services = useServices();
  const runAction = useRunAction();
  const { status, hasReadFailed, refresh, requestPermission, openSetting } = useAlertStatus();
  const upcomingAlerts = useUpcomingAlerts(status);

  if (!status || hasReadFailed) {
    return (
      <Screen title={t('alerts.diagnostics.title')}>
        {hasReadFailed ? <ErrorState onRetry={refresh} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const isPermitted = status.permission === 'granted';
  const checks: DiagnosticRowProps[] = [
    { name: 'permission', state: isPermitted ? 'allowed' : 'blocked', onFix: requestPermission },
    ...DELIVERY_SETTINGS.flatMap((name) => {
      const state = status[name];
      return state ? { name, state, onFix: () => openSetting(name) } : [];
    }),
  ];
  const scheduleTestAlert = async (): Promise<void> => {
    await sendTestAlert(services, localization);
    services.toaster.showSuccess(t('alerts.diagnostics.testSent'));
  };

  return (
    <Screen
      title={t('alerts.diagnostics.title')}
      footer={
        isPermitted && (
          <Button
            icon={BellRingingIcon}
            label={t('alerts.diagnostics.sendTest')}
            onPress={() => runAction(scheduleTestAlert)}
          />
        )
      }
    >
      {upcomingAlerts ? (
        <DiagnosticSummary
          states={checks.map(({ state }) => state)}
          lastAlertTime={upcomingAlerts.at(-1)?.time}
        />
      ) : (
        <Skeleton height={96} radius={RADIUS.card} />
      )}
      {!services.notificationScheduler.hasAzanSound && (
        <Banner message={t('alerts.diagnostics.systemSound')} />
      )}
      <ListCard>
        {checks.map((check) => (
          <DiagnosticRow key={check.name} {...check} />
        ))}
      </ListCard>
      <Text variant="label" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        {t(`alerts.diagnostics.platformHints.${services.device.platform}`)}
      </Text>
      {upcomingAlerts && upcomingAlerts.length > 0 && <UpcomingAlertList alerts={upcomingAlerts} />}
    </Screen>
  );
}
