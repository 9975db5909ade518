import type { ReactNode } from 'react';
import { isOnboardedValue, useStore } from '../../store';
import { NotificationPermissionStep } from '../alerts';

/** The last step. The root navigator replaces onboarding with Home once it is done. */
export function AlertsStep(): ReactNode {
  const store = useStore();
  return <NotificationPermissionStep onDone={() => store.setValue(isOnboardedValue, true)} />;
}
