import type { LibraryServices } from '../../services/library';
import type { BaseServices } from '../../services/services';

export function createLibraryAdapters(_base: BaseServices): LibraryServices {
  return {};
}
