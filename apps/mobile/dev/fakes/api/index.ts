import type { ApiServices } from '../../../src/services/api';
import type { CoreServices } from '../../../src/services/core';
import type { FakeEnvironment } from '../environment';

export function createApiFakes(_environment: FakeEnvironment, _core: CoreServices): ApiServices {
  return {};
}
