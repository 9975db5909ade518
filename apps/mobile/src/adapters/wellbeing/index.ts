import type { WellbeingServices } from '../../services/wellbeing';
import type { BaseServices } from '../../services/services';

export function createWellbeingAdapters(_base: BaseServices): WellbeingServices {
  return {};
}
