import { useEffect, useState } from 'react';
import { useServices } from '../../../services';
import { useRunAction } from '../../../ui';
import type { Playback } from '../../recitation';

/** Speaks `text` with the voice `voiceId`, and stops on unmount. */
export function useSpeechPlayback(text: string, voiceId: string): Playback {
  const { speechSynthesizer, audioPlayer, errorReporter } = useServices();
  const runAction = useRunAction();
  const [status, setStatus] = useState<Playback['status']>('idle');

  useEffect(
    () => () => {
      speechSynthesizer.stop().catch((error: unknown) => errorReporter.reportError(error));
    },
    [speechSynthesizer, errorReporter],
  );

  async function speakText(): Promise<void> {
    audioPlayer.interrupt();
    // The engine queues utterances, so the current one must end first.
    await speechSynthesizer.stop();
    setStatus('playing');
    try {
      await speechSynthesizer.speakArabic(text, voiceId);
      setStatus('idle');
    } catch {
      // Android also lists voices that need a download or a network; the control says so.
      setStatus('unavailable');
    }
  }

  return {
    status,
    play: () => runAction(speakText),
    stop: () => runAction(() => speechSynthesizer.stop()),
  };
}
