import { useCallback, useEffect, useRef, useState } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import type { AudioEvent, AudioPlayback } from '../../services/quran';
import type { Playback } from './use-ayah-range-playback';

/** Plays the audio file at `url`, which is absolute. The lock screen shows `title`. */
export function useAudioUrlPlayback({ url, title }: { url: string; title: string }): Playback {
  const { t } = useLocalization();
  const { audioPlayer } = useServices();
  const [status, setStatus] = useState<Playback['status']>('idle');
  const playbackRef = useRef<AudioPlayback | null>(null);

  const stop = useCallback(() => {
    playbackRef.current?.stop();
    playbackRef.current = null;
    setStatus('idle');
  }, []);
  useEffect(() => stop, [stop, url]);

  function handleEvent(event: AudioEvent): void {
    if (event === 'playing') setStatus('playing');
    else if (event === 'paused') setStatus((current) => (current === 'playing' ? 'idle' : current));
    else stop();
    if (event === 'failed') setStatus('unavailable');
  }

  function play(): void {
    stop();
    const track = { source: { uri: url }, title, artist: t('common.appName'), rate: 1 };
    playbackRef.current = audioPlayer.play(track, handleEvent);
    setStatus('loading');
  }

  return { status, play, stop };
}
