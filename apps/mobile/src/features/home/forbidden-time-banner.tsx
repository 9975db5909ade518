import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import type { PrayerWindow } from '../../domain/prayer';
import { useLocalization } from '../../i18n';
import { Banner } from '../../ui';

export function ForbiddenTimeBanner({
  window,
  tz,
}: {
  window: PrayerWindow | null;
  tz: string;
}): ReactNode {
  const { t, formatTime } = useLocalization();
  if (window?.kind !== 'forbidden') return null;
  const message = t('home.forbiddenUntil', { time: formatTime(window.end, tz) });
  return (
    <Banner
      tone="danger"
      icon={ProhibitIcon}
      message={window.name === 'sunset' ? `${message} ${t('prayer.asrStillDue')}` : message}
    />
  );
}
