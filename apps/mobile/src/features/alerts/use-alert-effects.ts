import { router } from 'expo-router';
import { useEffect } from 'react';
import { parseNotificationRoute } from '../../domain/notifications';
import { useForegroundListener, useServices } from '../../services';
import { useStore } from '../../store';
import { SCHEDULE_DEPENDENCIES } from '../../tasks/reschedule-alerts';
import { useReschedule } from './use-reschedule';

/** Keeps the notifications scheduled, and opens the route of a tapped one. Call it once. */
export function useAlertEffects(): void {
  const { notificationScheduler } = useServices();
  const store = useStore();
  const reschedule = useReschedule();

  useForegroundListener(() => void reschedule());

  useEffect(() => {
    let isRunning = false;
    let isOutdated = false;
    // A burst of changes, such as presses on a stepper, costs one more run rather than one each.
    async function handleChange(): Promise<void> {
      isOutdated = true;
      if (isRunning) return;
      isRunning = true;
      while (isOutdated) {
        isOutdated = false;
        await reschedule();
      }
      isRunning = false;
    }

    void handleChange();
    const unsubscribers = SCHEDULE_DEPENDENCIES.map((definition) =>
      store.addListener(definition, () => void handleChange()),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, reschedule]);

  useEffect(
    () =>
      notificationScheduler.addTapListener((data) => {
        const route = parseNotificationRoute(data);
        if (route) router.navigate(route);
      }),
    [notificationScheduler],
  );
}
