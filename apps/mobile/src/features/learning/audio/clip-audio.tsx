import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useAudioUrlPlayback } from '../../recitation';
import { AudioControl } from './audio-control';
import { useRecordingPlayback } from './use-recording-playback';

interface ClipAudioProps {
  url: string;
  title: string;
  /** Shown as well when the clip cannot be played. */
  fallback: ReactNode;
}

export function ClipAudio({ url, title, fallback }: ClipAudioProps): ReactNode {
  const { t } = useLocalization();
  const playback = useRecordingPlayback(useAudioUrlPlayback({ url, title }));
  return (
    <>
      <AudioControl
        title={title}
        caption={t('learning.audio.recording')}
        unavailableMessage={t('learning.audio.recordingUnavailable')}
        playback={playback}
      />
      {playback.status === 'unavailable' && fallback}
    </>
  );
}
