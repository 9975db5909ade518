import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { hasSchedulingFailedValue, useValue } from '../../store';
import { Banner } from '../../ui';
import { useReschedule } from './use-reschedule';

export function SchedulingFailureBanner(): ReactNode {
  const { t } = useLocalization();
  const reschedule = useReschedule();
  if (!useValue(hasSchedulingFailedValue)) return null;
  return (
    <Banner
      tone="danger"
      icon={WarningIcon}
      title={t('alerts.banner.failureTitle')}
      message={t('alerts.banner.failureMessage')}
      actions={[{ label: t('common.retry'), onPress: () => void reschedule() }]}
    />
  );
}
