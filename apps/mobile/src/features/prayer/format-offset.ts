import type { Translate } from '../../i18n';

export function formatOffset(offsetMinutes: number, t: Translate): string {
  if (offsetMinutes === 0) return t('prayer.offset.none');
  return t(offsetMinutes > 0 ? 'prayer.offset.later' : 'prayer.offset.earlier', {
    minutes: Math.abs(offsetMinutes),
  });
}
