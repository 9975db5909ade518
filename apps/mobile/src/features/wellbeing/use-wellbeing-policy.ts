import { useEffect, useEffectEvent } from 'react';
import { useLocalization } from '../../i18n';
import { useForegroundListener, useServices } from '../../services';
import {
  autoSilentSettingsValue,
  blockRulesTable,
  locationValue,
  prayerSettingsValue,
  useRows,
  useStore,
  useValue,
} from '../../store';
import { applyWellbeingPolicy } from '../../tasks/apply-wellbeing-policy';

/** Keeps the Android module's policy in step with the store. Mount it once, at the root. */
export function useWellbeingPolicy(): void {
  const { t, language } = useLocalization();
  const services = useServices();
  const store = useStore();
  const rules = useRows(blockRulesTable);
  const autoSilentSettings = useValue(autoSilentSettingsValue);
  const location = useValue(locationValue);
  const prayerSettings = useValue(prayerSettingsValue);

  const applyPolicy = (): void => {
    applyWellbeingPolicy({ services, store }).catch((error: unknown) => {
      services.errorReporter.reportError(error);
      services.toaster.showError(t('wellbeing.applyFailed'));
    });
  };
  const handleChange = useEffectEvent(applyPolicy);
  useEffect(() => handleChange(), [rules, autoSilentSettings, location, prayerSettings, language]);
  useForegroundListener(applyPolicy);
}
