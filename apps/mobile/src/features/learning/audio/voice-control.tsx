import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { AudioControl } from './audio-control';
import { useSpeechPlayback } from './use-speech-playback';

interface VoiceControlProps {
  title: string;
  text: string;
  voiceId: string;
}

export function VoiceControl({ title, text, voiceId }: VoiceControlProps): ReactNode {
  const { t } = useLocalization();
  const playback = useSpeechPlayback(text, voiceId);
  return (
    <AudioControl
      title={title}
      caption={t('learning.audio.phoneVoice')}
      unavailableMessage={t('learning.audio.voiceUnavailable')}
      playback={playback}
    />
  );
}
