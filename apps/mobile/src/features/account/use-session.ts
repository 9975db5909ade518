import type { Profile } from '../../domain/account';
import { profileValue, useValue } from '../../store';

/** Returns the signed-in user, or null for a guest. */
export function useSession(): Profile | null {
  return useValue(profileValue);
}
