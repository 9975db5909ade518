import type { AyahReference } from '../../domain/quran';
import { type Reciter, selectReciter } from '../../domain/recitation';
import type { AudioSource } from '../../services/quran';
import { recitationSettingsValue, recitersValue } from '../../store';
import { getAccessToken, getActiveEntitlement } from '../billing/entitlement';
import type { TaskContext } from '../task-context';

export function getSelectedReciter(context: TaskContext): Reciter | undefined {
  return selectReciter(
    context.store.getValue(recitersValue),
    context.store.getValue(recitationSettingsValue).reciterId,
    getActiveEntitlement(context) !== null,
  );
}

export async function refreshReciters({ services, store }: TaskContext): Promise<Reciter[]> {
  const reciters = await services.quranCatalog.listReciters();
  store.setValue(recitersValue, reciters);
  return reciters;
}

export async function getRemoteSource(
  context: TaskContext,
  reciter: Reciter,
  { surah, ayah }: AyahReference,
): Promise<AudioSource> {
  // A free reciter's requests carry nothing that identifies the listener.
  const accessToken = reciter.isPremium ? await getAccessToken(context) : null;
  const recording = { reciterId: reciter.id, surah, ayah };
  return context.services.quranCatalog.getAudioSource(recording, accessToken);
}

/** Prefers a downloaded file, which plays only while premium is active. */
export async function findAudioSource(
  context: TaskContext,
  reciter: Reciter,
  { surah, ayah }: AyahReference,
): Promise<AudioSource> {
  const uri = getActiveEntitlement(context)
    ? await context.services.recordingStore.findFileUri({ reciterId: reciter.id, surah, ayah })
    : null;
  return uri ? { uri } : getRemoteSource(context, reciter, { surah, ayah });
}
