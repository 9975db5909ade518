export {
  BASMALA_AYAH,
  CONTINUOUS_PLAN,
  getDisplayedAyah,
  getNextAyahPosition,
  getNextPosition,
  getPreviousAyahPosition,
  getStartPosition,
  type PlaybackPlan,
  type PlaybackPosition,
} from './playback-order';
export { getReciterName, type Reciter, reciterSchema, selectReciter } from './reciter';
export {
  countStoredAyahs,
  formatRecordingFileName,
  getRecordingPath,
  hasBasmalaRecording,
  isSurahDownloaded,
  listMissingAyahs,
  parseRecordingAyah,
  type Recording,
  type StoredSurah,
} from './stored-surah';
