import type { AudioEvent, AudioPlayer, AudioSource } from '../../../src/services/quran';
import type { FakeEnvironment } from '../environment';
import { fetchAudio, readStoredAudio, STORED_URI_PREFIX } from './recording-store';

interface ActiveTrack {
  listener(event: AudioEvent): void;
  rate: number;
  isPaused: boolean;
  element?: HTMLAudioElement;
}

/** Plays through an `<audio>` element. It fetches the file first, as the element sends no headers. */
export function createFakeAudioPlayer(environment: FakeEnvironment): AudioPlayer {
  let activeTrack: ActiveTrack | null = null;

  function loadAudio(source: AudioSource): Promise<Blob> {
    const isStored = source.uri.startsWith(STORED_URI_PREFIX);
    return isStored ? readStoredAudio(source.uri) : fetchAudio(environment, source);
  }

  function releaseActiveTrack(): void {
    const element = activeTrack?.element;
    activeTrack = null;
    if (!element) return;
    element.pause();
    URL.revokeObjectURL(element.src);
  }

  function interrupt(): void {
    const previousTrack = activeTrack;
    releaseActiveTrack();
    previousTrack?.listener('replaced');
  }

  return {
    interrupt,
    preload: ({ uri }) => environment.recordEvent('preloadAudio', uri),
    play({ source, title, artist, rate }, listener) {
      environment.recordEvent('playAudio', { ...source, title, artist, rate });
      interrupt();
      const track: ActiveTrack = (activeTrack = { listener, rate, isPaused: false });

      const emitEvent = (event: AudioEvent): void => {
        if (activeTrack === track) listener(event);
      };
      const syncElement = (): void => {
        const { element } = track;
        if (!element || activeTrack !== track) return;
        element.playbackRate = track.rate;
        if (track.isPaused) element.pause();
        // A pause aborts a pending play; `onerror` reports the real failures.
        else element.play().catch(() => undefined);
      };
      const updateTrack = (changes: Partial<ActiveTrack>): void => {
        Object.assign(track, changes);
        syncElement();
      };

      loadAudio(source)
        .then((blob) => {
          const element = new Audio(URL.createObjectURL(blob));
          element.onplaying = () => emitEvent('playing');
          element.onended = () => emitEvent('finished');
          element.onerror = () => emitEvent('failed');
          updateTrack({ element });
        })
        .catch(() => emitEvent('failed'));

      return {
        pause: () => updateTrack({ isPaused: true }),
        resume: () => updateTrack({ isPaused: false }),
        setRate: (nextRate) => updateTrack({ rate: nextRate }),
        stop() {
          if (activeTrack === track) releaseActiveTrack();
        },
      };
    },
  };
}
