import { useServices } from '../../services';
import {
  hijriSettingsValue,
  languageValue,
  locationValue,
  prayerSettingsValue,
  useStore,
  useStoreSync,
} from '../../store';
import { updateWidgets } from '../../tasks/update-widgets';

const WIDGET_INPUTS = [languageValue, locationValue, prayerSettingsValue, hijriSettingsValue];

/** Keeps the home-screen widgets in step with the store. Mount it once, at the root. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const store = useStore();
  useStoreSync(WIDGET_INPUTS, () => {
    updateWidgets({ services, store }).catch((error: unknown) =>
      services.errorReporter.reportError(error),
    );
  });
}
