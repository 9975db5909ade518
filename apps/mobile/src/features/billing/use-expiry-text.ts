import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { entitlementValue, useValue } from '../../store';

/** Returns the line that says until when an active subscription is paid. */
export function useExpiryText(): string {
  const { t, formatDate } = useLocalization();
  const { device } = useServices();
  const expiresAt = useValue(entitlementValue)?.expiresAt;
  if (!expiresAt) return t('billing.active.noExpiry');
  const date = formatDate(getLocalDate(new Date(expiresAt), device.getTimeZone()), 'long');
  return t('billing.active.until', { date });
}
