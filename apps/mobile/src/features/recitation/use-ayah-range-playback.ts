import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { AyahRange } from '../../domain/quran';
import { CONTINUOUS_PLAN } from '../../domain/recitation';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { createRecitationPlayer } from '../../tasks/recitation/recitation-player';

/** Audio that belongs to one screen. It pauses the Quran player, and stops on unmount. */
export interface Playback {
  /** `unavailable`: offline, or the server has no such recording. `play` tries again. */
  status: 'idle' | 'loading' | 'playing' | 'unavailable';
  play(): void;
  stop(): void;
}

const PLAYBACK_STATUSES = {
  loading: 'loading',
  playing: 'playing',
  paused: 'idle',
  failed: 'unavailable',
} as const;

/** Plays `range` once, in the voice of the selected reciter. */
export function useAyahRangePlayback({ surah, firstAyah, lastAyah }: AyahRange): Playback {
  const services = useServices();
  const store = useStore();
  const player = useMemo(() => createRecitationPlayer({ services, store }), [services, store]);
  const sessionStatus = useSyncExternalStore(player.addListener, () => player.getState()?.status);
  useEffect(() => player.stop, [player, surah, firstAyah, lastAyah]);
  return {
    status: sessionStatus ? PLAYBACK_STATUSES[sessionStatus] : 'idle',
    play: () =>
      player.play(
        { surah, ayah: firstAyah },
        { ...CONTINUOUS_PLAN, range: { surah, firstAyah, lastAyah } },
      ),
    stop: player.stop,
  };
}
