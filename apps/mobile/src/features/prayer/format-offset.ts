import type { Translate } from '../../i18n';

/** `offsetMinutes` must not be 0. */
export function formatOffset(offsetMinutes: number, t: Translate): string {
  return t(offsetMinutes > 0 ? 'prayer.offset.later' : 'prayer.offset.earlier', {
    minutes: Math.abs(offsetMinutes),
  });
}
