import { createPositionLocation } from '../domain/city';
import { requiresRecalculation } from '../domain/location';
import { locationValue } from '../store';
import type { TaskContext } from './task-context';

/** Follows the phone after a move of more than 5 km. A city that the user chose never changes. */
export async function refreshGpsLocation({
  services: { locator, device },
  store,
}: TaskContext): Promise<void> {
  if (store.getValue(locationValue)?.source !== 'gps') return;
  if ((await locator.getPermission()) !== 'granted') return;

  const position = await locator.getPosition({ isInteractive: false });
  const tz = device.getTimeZone();
  // The user may have chosen a city during the wait for a fix.
  const location = store.getValue(locationValue);
  if (location?.source === 'gps' && requiresRecalculation(location, position, tz)) {
    store.setValue(locationValue, createPositionLocation(position, tz, 'gps'));
  }
}
