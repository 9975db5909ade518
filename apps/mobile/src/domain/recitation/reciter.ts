import { z } from 'zod';
import type { Language } from '../language';

export const reciterSchema = z.object({
  /** Also a directory name. */
  id: z.string().regex(/^[a-z0-9][a-z0-9_-]*$/),
  name: z.string(),
  /** Empty if the operator gave none. */
  arabicName: z.string(),
  isPremium: z.boolean(),
  /** The surahs of which the server has every ayah. */
  surahs: z.array(z.int()),
});
export type Reciter = z.infer<typeof reciterSchema>;

export function getReciterName(reciter: Reciter, language: Language): string {
  return language === 'ar' && reciter.arabicName !== '' ? reciter.arabicName : reciter.name;
}

/** Returns the preferred reciter if the user may hear it, or else the first that they may. */
export function selectReciter(
  reciters: readonly Reciter[],
  preferredId: string | null,
  isPremium: boolean,
): Reciter | undefined {
  const allowedReciters = reciters.filter((reciter) => isPremium || !reciter.isPremium);
  return allowedReciters.find(({ id }) => id === preferredId) ?? allowedReciters[0];
}
