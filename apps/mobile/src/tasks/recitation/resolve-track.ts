import {
  BASMALA_AYAH,
  getReciterName,
  hasBasmalaRecording,
  type PlaybackPosition,
  type Reciter,
} from '../../domain/recitation';
import { createLocalization } from '../../i18n';
import type { AudioTrack } from '../../services/quran';
import { getLanguage, recitationSettingsValue, recitersValue } from '../../store';
import type { TaskContext } from '../task-context';
import { findAudioSource, getSelectedReciter, refreshReciters } from './audio-sources';
import type { AudioFailure } from './diagnose-failure';
import { formatTrackTitle } from './track-title';

export type PlaybackFailure = AudioFailure | 'noReciter' | 'notRecorded';

export interface ResolvedTrack {
  track: AudioTrack;
  reciter: Reciter;
  /** Ayah 1 in place of a basmala that is not recited. */
  position: PlaybackPosition;
}

/** Finds what to play at `position`. It asks the server only if the stored reciters lack the surah. */
export async function resolveTrack(
  context: TaskContext,
  requestedPosition: PlaybackPosition,
): Promise<ResolvedTrack | { failure: PlaybackFailure }> {
  const { services, store } = context;
  const { surah } = requestedPosition;
  if (!getSelectedReciter(context)?.surahs.includes(surah)) {
    try {
      await refreshReciters(context);
    } catch {
      return { failure: 'offline' };
    }
  }
  const reciter = getSelectedReciter(context);
  if (!reciter) {
    return { failure: store.getValue(recitersValue).length > 0 ? 'premiumRequired' : 'noReciter' };
  }
  if (!reciter.surahs.includes(surah)) return { failure: 'notRecorded' };

  const skipsBasmala =
    requestedPosition.ayah === BASMALA_AYAH && !hasBasmalaRecording(reciter, surah);
  const position = skipsBasmala ? { ...requestedPosition, ayah: 1 } : requestedPosition;
  const source = await findAudioSource(context, reciter, position);

  const language = getLanguage(store, services.device);
  const localization = createLocalization(language, services.device.uses24HourClock());
  const track = {
    source,
    title: formatTrackTitle(position, localization),
    artist: getReciterName(reciter, language),
    rate: store.getValue(recitationSettingsValue).playbackRate,
  };
  return { track, reciter, position };
}
