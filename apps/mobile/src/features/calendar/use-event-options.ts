import { useMemo } from 'react';
import type { EventOptions } from '../../domain/calendar';
import { useLocalization } from '../../i18n';
import { hijriSettingsValue, locationValue, useValue } from '../../store';

export function useEventOptions(): EventOptions {
  const { language } = useLocalization();
  const hijriSettings = useValue(hijriSettingsValue);
  const includesKandils = useValue(locationValue)?.countryCode === 'TR' || language === 'tr';
  return useMemo(() => ({ hijriSettings, includesKandils }), [hijriSettings, includesKandils]);
}
