import { router } from 'expo-router';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { WellbeingStatus } from '../../services/wellbeing';
import { Banner } from '../../ui';

export function ProtectionCard({
  status: { permissions, lastOffMs },
}: {
  status: WellbeingStatus;
}): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const tz = useServices().device.getTimeZone();

  if (!permissions.accessibility) {
    return (
      <Banner
        icon={ShieldWarningIcon}
        title={t('wellbeing.protection.off')}
        message={t('wellbeing.permissions.accessibility.missing')}
        actions={[
          {
            label: t('wellbeing.permissions.accessibility.action'),
            onPress: () => router.push('/wellbeing/consent?permission=accessibility'),
          },
        ]}
      />
    );
  }
  const lastOff = lastOffMs === null ? null : new Date(lastOffMs);
  const message = lastOff
    ? t('wellbeing.protection.lastOff', {
        date: formatDate(getLocalDate(lastOff, tz), 'dayMonth'),
        time: formatTime(lastOff, tz),
      })
    : t('wellbeing.consent.privacy');
  return (
    <Banner
      tone="primary"
      icon={ShieldCheckIcon}
      title={t('wellbeing.protection.on')}
      message={message}
    />
  );
}
