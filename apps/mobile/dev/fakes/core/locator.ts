import type { Coordinates } from '../../../src/domain/location';
import type { Locator, PermissionState } from '../../../src/services';
import type { FakeEnvironment } from '../environment';

const DHAKA = { lat: 23.7289, lon: 90.3944 };

/** Options: `locationPermission`, `locationPermissionAnswer`, `position` (null for no fix). */
export function createFakeLocator({ getOption, setOption }: FakeEnvironment): Locator {
  return {
    getPermission: async () => getOption<PermissionState>('locationPermission', 'denied'),
    async requestPermission() {
      const answer = getOption<PermissionState>('locationPermissionAnswer', 'granted');
      setOption('locationPermission', answer);
      return answer;
    },
    async getPosition() {
      const position = getOption<Coordinates | null>('position', DHAKA);
      if (!position) throw new Error('simulated position timeout');
      return position;
    },
  };
}
