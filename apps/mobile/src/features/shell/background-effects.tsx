import { useAlertEffects } from '../alerts';
import { useEntitlementSync } from '../billing';
import { useContentSync } from '../library';
import { useLocationTracking } from '../location';
import { useMonitoring } from '../privacy';
import { usePushEffects } from '../push';
import { useWellbeingPolicy } from '../wellbeing';
import { useWidgetUpdates } from '../widgets';

/** Runs the work that no screen owns. Mount it once, at the root. */
export function BackgroundEffects(): null {
  useMonitoring();
  useLocationTracking();
  useAlertEffects();
  useWidgetUpdates();
  useWellbeingPolicy();
  useContentSync();
  useEntitlementSync();
  usePushEffects();
  return null;
}
