import type { QuranServices } from '../../services/quran';
import type { BaseServices } from '../../services/services';

export function createQuranAdapters(_base: BaseServices): QuranServices {
  return {};
}
