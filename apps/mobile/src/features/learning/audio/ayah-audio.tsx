import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { formatSource } from '../../library';
import { useAyahRangePlayback } from '../../recitation';
import { AudioControl } from './audio-control';
import { useRecordingPlayback } from './use-recording-playback';

/** Plays ayahs from the server's recitation. The phone's voice never reads the Quran. */
export function AyahAudio({ quran }: { quran: QuranReference }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { surah, ayah, endAyah = ayah } = quran;
  const playback = useRecordingPlayback(
    useAyahRangePlayback({ surah, firstAyah: ayah, lastAyah: endAyah }),
  );
  return (
    <AudioControl
      title={formatSource({ quran }, localization)}
      caption={t('learning.audio.recitation')}
      unavailableMessage={t('learning.audio.recordingUnavailable')}
      playback={playback}
    />
  );
}
