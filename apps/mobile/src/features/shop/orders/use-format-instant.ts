import { getLocalDate } from '../../../domain/time';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';

/** Returns a function that writes an ISO instant as a date and time in the phone's time zone. */
export function useFormatInstant(): (isoInstant: string) => string {
  const { t, formatDate, formatTime } = useLocalization();
  const tz = useServices().device.getTimeZone();
  return (isoInstant) => {
    const instant = new Date(isoInstant);
    return t('shop.orders.dateTime', {
      date: formatDate(getLocalDate(instant, tz), 'long'),
      time: formatTime(instant, tz),
    });
  };
}
