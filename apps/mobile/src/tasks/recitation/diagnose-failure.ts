import type { Reciter } from '../../domain/recitation';
import { hasPremiumAccess, syncEntitlement } from '../billing/entitlement';
import type { TaskContext } from '../task-context';
import { refreshReciters } from './audio-sources';

/** `unavailable`: the server responds and allows the recording, but it did not load. */
export type AudioFailure = 'offline' | 'premiumRequired' | 'unavailable';

/**
 * Finds why a recording of `reciterId` failed to load, because the native player and downloader
 * report no HTTP status. It also refreshes the stored reciters and entitlement, which a 403 shows
 * to be outdated.
 */
export async function diagnoseAudioFailure(
  context: TaskContext,
  reciterId: string,
): Promise<AudioFailure> {
  let reciters: Reciter[];
  try {
    reciters = await refreshReciters(context);
  } catch {
    return 'offline';
  }
  if (!reciters.find(({ id }) => id === reciterId)?.isPremium) return 'unavailable';

  await syncEntitlement(context).catch(context.services.errorReporter.reportError);
  return (await hasPremiumAccess(context)) ? 'unavailable' : 'premiumRequired';
}
