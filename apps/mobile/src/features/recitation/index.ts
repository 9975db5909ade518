export { DownloadsScreen } from './downloads-screen';
export { MiniPlayer } from './mini-player';
export { ReaderPlayer } from './reader-player';
export { useAudioUrlPlayback } from './use-audio-url-playback';
export { type Playback, useAyahRangePlayback } from './use-ayah-range-playback';
export { useFileSizeFormatter } from './use-file-size-formatter';
export { useRecitationPlayer, useRecitedAyah } from './use-recitation-player';
