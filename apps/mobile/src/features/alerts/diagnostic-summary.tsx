import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { DeliveryState } from '../../services/alerts';
import { hasSchedulingFailedValue, useValue } from '../../store';
import { Banner } from '../../ui';
import { SchedulingFailureBanner } from './scheduling-failure-banner';

interface DiagnosticSummaryProps {
  states: DeliveryState[];
  /** Undefined if nothing is scheduled. */
  lastAlertTime: Date | undefined;
}

export function DiagnosticSummary({ states, lastAlertTime }: DiagnosticSummaryProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const tz = useServices().device.getTimeZone();
  const hasSchedulingFailed = useValue(hasSchedulingFailedValue);

  if (hasSchedulingFailed) return <SchedulingFailureBanner />;
  if (states.includes('blocked')) {
    return (
      <Banner
        tone="danger"
        icon={WarningIcon}
        title={t('alerts.diagnostics.summaries.blocked')}
        message={t('alerts.diagnostics.fixHint')}
      />
    );
  }
  if (!lastAlertTime) {
    return (
      <Banner
        icon={BellSlashIcon}
        title={t('alerts.diagnostics.summaries.empty')}
        message={t('alerts.diagnostics.emptyHint')}
        actions={[{ label: t('prayer.title'), onPress: () => router.navigate('/prayer-times') }]}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon={CheckCircleIcon}
      title={t(
        `alerts.diagnostics.summaries.${states.includes('limited') ? 'limited' : 'allowed'}`,
      )}
      message={t('alerts.diagnostics.scheduledUntil', {
        date: formatDate(getLocalDate(lastAlertTime, tz), 'dayMonth'),
      })}
    />
  );
}
