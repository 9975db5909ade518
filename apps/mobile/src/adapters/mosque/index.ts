import type { MosqueServices } from '../../services/mosque';
import type { BaseServices } from '../../services/services';

export function createMosqueAdapters(_base: BaseServices): MosqueServices {
  return {};
}
