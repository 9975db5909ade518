import { createQuranCatalog } from '../../../src/adapters/quran/quran-catalog';
import type { QuranServices } from '../../../src/services/quran';
import type { BaseServices } from '../../../src/services/services';
import type { FakeEnvironment } from '../environment';
import { createFakeAudioPlayer } from './audio-player';
import { createFakeRecordingStore } from './recording-store';

/** Events: `playAudio`, `preloadAudio` and `wakeLock`. */
export function createQuranFakes(environment: FakeEnvironment, base: BaseServices): QuranServices {
  return {
    quranCatalog: createQuranCatalog(base),
    audioPlayer: createFakeAudioPlayer(environment),
    recordingStore: createFakeRecordingStore(environment),
    wakeLock: {
      acquire() {
        environment.recordEvent('wakeLock', 'acquired');
        return () => environment.recordEvent('wakeLock', 'released');
      },
    },
  };
}
