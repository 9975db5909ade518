import type { FeedServices } from '../../../src/services/feed';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { fakeMediaPicker } from './media-picker';
import { createFakeMediaStore } from './media-store';
import { FakeVideoPlayer } from './video-player';

export function createFeedFakes(environment: FakeEnvironment, base: BaseServices): FeedServices {
  return {
    mediaPicker: fakeMediaPicker,
    mediaStore: createFakeMediaStore(environment, base),
    VideoPlayer: FakeVideoPlayer,
  };
}
