import { createHttpServices } from '../../../src/adapters/api/http-services';
import type { ApiServices } from '../../../src/services/api';
import type { CoreServices } from '../../../src/services/core';
import type { FakeEnvironment } from '../environment';

/** The real HTTP services, on the environment's address and `fetch`. */
export function createApiFakes(environment: FakeEnvironment, core: CoreServices): ApiServices {
  return createHttpServices({
    apiUrl: environment.apiUrl,
    fetch: (input, init) => environment.fetch(input, init),
    secureStorage: core.secureStorage,
  });
}
