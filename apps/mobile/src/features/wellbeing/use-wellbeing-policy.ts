import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import {
  autoSilentSettingsValue,
  blockRulesTable,
  languageValue,
  locationValue,
  prayerSettingsValue,
  useStore,
  useStoreSync,
} from '../../store';
import { applyWellbeingPolicy } from '../../tasks/apply-wellbeing-policy';

const POLICY_INPUTS = [
  blockRulesTable,
  autoSilentSettingsValue,
  locationValue,
  prayerSettingsValue,
  languageValue,
];

/** Keeps the Android module's policy in step with the store. Mount it once, at the root. */
export function useWellbeingPolicy(): void {
  const { t } = useLocalization();
  const services = useServices();
  const store = useStore();
  useStoreSync(POLICY_INPUTS, () => {
    applyWellbeingPolicy({ services, store }).catch((error: unknown) => {
      services.errorReporter.reportError(error);
      services.toaster.showError(t('wellbeing.applyFailed'));
    });
  });
}
