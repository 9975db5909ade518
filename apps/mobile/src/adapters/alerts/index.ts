import type { AlertServices } from '../../services/alerts';
import type { BaseServices } from '../../services/services';

export function createAlertAdapters(_base: BaseServices): AlertServices {
  return {};
}
