import type { NearbyMosque } from '../../domain/mosque';
import type { Localization } from '../../i18n';

export function describeMosque(
  mosque: NearbyMosque,
  { t, formatNumber }: Localization,
): { name: string; distance: string } {
  // A phone's position is no more exact than 10 m.
  const roundedMeters = Math.round(mosque.distanceMeters / 10) * 10;
  return {
    name: mosque.name || t('mosque.unnamed'),
    distance:
      roundedMeters < 1000
        ? t('mosque.metres', { distance: roundedMeters })
        : t('mosque.kilometres', { distance: formatNumber(roundedMeters / 1000, 1) }),
  };
}
