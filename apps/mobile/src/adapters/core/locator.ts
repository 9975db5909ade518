import * as Location from 'expo-location';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Locator } from '../../services';
import { convertPermissionResponse } from './permission-state';

const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
/** Without a network, a GPS fix from a cold start can take most of a minute. */
const FIX_TIMEOUT_MS = 45 * SECOND_MS;

/** getCurrentPositionAsync has no timeout of its own. */
function getCurrentPosition(isInteractive: boolean): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      // Balanced accuracy uses Wi-Fi and cell towers only, which fail offline.
      accuracy: isInteractive ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: isInteractive,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locator: Locator = {
  getPermission: async () =>
    convertPermissionResponse(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermissionResponse(await Location.requestForegroundPermissionsAsync()),
  async getPosition({ isInteractive }) {
    const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    const { coords } = recentPosition ?? (await getCurrentPosition(isInteractive));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
