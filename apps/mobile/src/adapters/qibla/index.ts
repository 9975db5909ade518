import type { QiblaServices } from '../../services/qibla';
import type { BaseServices } from '../../services/services';

export function createQiblaAdapters(_base: BaseServices): QiblaServices {
  return {};
}
