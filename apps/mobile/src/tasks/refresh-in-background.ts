import type { Services } from '../services';
import { openStoreReader } from '../store';
import { applyWellbeingPolicy } from './apply-wellbeing-policy';
import { rescheduleAlertsInBackground } from './reschedule-alerts';
import { revokeQueuedSessions } from './session-revocation';
import { deleteOrphanedPushToken } from './sync-push-token';
import { updateWidgets } from './update-widgets';

/** Extends everything that is planned ahead: alerts, auto-silent and the widgets. Finishes an offline sign-out. */
export async function refreshInBackground(services: Services): Promise<void> {
  await rescheduleAlertsInBackground(services);
  const context = { services, store: await openStoreReader(services) };
  await Promise.all([
    applyWellbeingPolicy(context),
    updateWidgets(context),
    deleteOrphanedPushToken(context),
    revokeQueuedSessions(services),
  ]);
}
