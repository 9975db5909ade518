import type { QuranServices } from '../../services/quran';
import type { BaseServices } from '../../services/services';
import { createAudioPlayer } from './audio-player';
import { createQuranCatalog } from './quran-catalog';
import { recordingStore } from './recording-store';
import { createWakeLock } from './wake-lock';

export function createQuranAdapters(base: BaseServices): QuranServices {
  return {
    quranCatalog: createQuranCatalog(base),
    audioPlayer: createAudioPlayer(base.errorReporter),
    recordingStore,
    wakeLock: createWakeLock(base),
  };
}
