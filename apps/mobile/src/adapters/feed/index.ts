import type { FeedServices } from '../../services/feed';
import type { BaseServices } from '../../services/services';

export function createFeedAdapters(_base: BaseServices): FeedServices {
  return {};
}
