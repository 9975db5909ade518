import {
  type AudioPlayer as NativePlayer,
  type AudioStatus,
  clearPreloadedSource,
  createAudioPlayer as createNativePlayer,
  preload,
  setAudioModeAsync,
} from 'expo-audio';
import type { ErrorReporter } from '../../services';
import type { AudioEvent, AudioPlayer, AudioSource } from '../../services/quran';

/** The source that is playing, and the next. */
const MAX_PRELOADED_SOURCES = 2;

/**
 * expo-audio has no next or previous command, only these 10-second seeks. A seek past the end of
 * a track finishes it, which starts the next ayah.
 */
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

function convertToEvent(status: AudioStatus): AudioEvent | null {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (!status.isLoaded || status.isBuffering) return null;
  return status.playing ? 'playing' : 'paused';
}

/** Reuses one native player, because expo-audio's playlist has no lock-screen controls. */
export function createAudioPlayer(errorReporter: ErrorReporter): AudioPlayer {
  const reportError = (error: unknown): void => errorReporter.reportError(error);
  const preloadedSources: AudioSource[] = [];
  let nativePlayer: NativePlayer | undefined;
  let activeTrack: { listener(event: AudioEvent): void } | null = null;

  function getNativePlayer(): NativePlayer {
    if (nativePlayer) return nativePlayer;
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }).catch(reportError);
    // iOS suspends a background app whose audio session ends between two ayahs.
    nativePlayer = createNativePlayer(null, { keepAudioSessionActive: true });
    nativePlayer.addListener('playbackStatusUpdate', (status) => {
      const event = convertToEvent(status);
      if (event) activeTrack?.listener(event);
    });
    return nativePlayer;
  }

  function releaseActiveTrack(): void {
    activeTrack = null;
    nativePlayer?.pause();
    nativePlayer?.setActiveForLockScreen(false);
  }

  return {
    interrupt() {
      const previousTrack = activeTrack;
      releaseActiveTrack();
      previousTrack?.listener('replaced');
    },
    play({ source, title, artist, rate }, listener) {
      const player = getNativePlayer();
      const previousTrack = activeTrack;
      const track = (activeTrack = { listener });
      const runIfActive = (action: () => void): void => {
        if (activeTrack === track) action();
      };
      previousTrack?.listener('replaced');

      // iOS plays the replacement of a playing source once it has loaded, even after a later pause.
      if (player.playing) player.pause();
      player.replace(source);
      player.setPlaybackRate(rate, 'high');
      if (previousTrack) player.updateLockScreenMetadata({ title, artist });
      else player.setActiveForLockScreen(true, { title, artist }, LOCK_SCREEN_OPTIONS);
      player.play();

      return {
        pause: () => runIfActive(() => player.pause()),
        resume: () => runIfActive(() => player.play()),
        setRate: (nextRate) => runIfActive(() => player.setPlaybackRate(nextRate, 'high')),
        stop: () => runIfActive(releaseActiveTrack),
      };
    },
    preload(source) {
      if (preloadedSources.some(({ uri }) => uri === source.uri)) return;
      preloadedSources.push(source);
      // Playing the source requests it again, and reports a failure then.
      preload(source).catch(() => undefined);
      const oldestSource =
        preloadedSources.length > MAX_PRELOADED_SOURCES && preloadedSources.shift();
      if (oldestSource) clearPreloadedSource(oldestSource).catch(reportError);
    },
  };
}
