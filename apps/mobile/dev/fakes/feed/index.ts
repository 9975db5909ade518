import type { FeedServices } from '../../../src/services/feed';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';

export function createFeedFakes(_environment: FakeEnvironment, _base: BaseServices): FeedServices {
  return {};
}
