import { useServices } from '../../../services';
import { useRunAction } from '../../../ui';
import type { Playback } from '../../recitation';

/** Wraps the playback of a recording so that starting it silences the phone's voice. */
export function useRecordingPlayback(playback: Playback): Playback {
  const { speechSynthesizer } = useServices();
  const runAction = useRunAction();
  return {
    ...playback,
    play() {
      runAction(() => speechSynthesizer.stop());
      playback.play();
    },
  };
}
