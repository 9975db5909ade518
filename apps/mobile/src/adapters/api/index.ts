import type { ApiServices } from '../../services/api';
import type { CoreServices } from '../../services/core';

export function createApiAdapters(_core: CoreServices): ApiServices {
  return {};
}
