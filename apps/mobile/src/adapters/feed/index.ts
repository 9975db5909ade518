import type { FeedServices } from '../../services/feed';
import type { BaseServices } from '../../services/services';
import { mediaPicker } from './media-picker';
import { createMediaStore } from './media-store';
import { VideoPlayer } from './video-player';

export function createFeedAdapters(base: BaseServices): FeedServices {
  return { mediaPicker, mediaStore: createMediaStore(base), VideoPlayer };
}
