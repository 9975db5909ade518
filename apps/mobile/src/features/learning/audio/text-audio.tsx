import type { ReactNode } from 'react';
import { useStepClipUrl } from '../../library';
import { ClipAudio } from './clip-audio';
import { SpeechAudio } from './speech-audio';

interface TextAudioProps {
  clipId: string;
  title: string;
  /** Vocalized Arabic that is not from the Quran. */
  text: string;
}

/** Plays the clip published for `clipId`, or else `text` in the phone's voice. */
export function TextAudio({ clipId, title, text }: TextAudioProps): ReactNode {
  const clipUrl = useStepClipUrl(clipId);
  const speechAudio = <SpeechAudio title={title} text={text} />;
  return clipUrl === null ? (
    speechAudio
  ) : (
    <ClipAudio url={clipUrl} title={title} fallback={speechAudio} />
  );
}
