import { router } from 'expo-router';

/** Opens `surah` at its heading, or at `ayah`. */
export function openReader({ surah, ayah }: { surah: number; ayah?: number }): void {
  router.push(ayah === undefined ? `/surah/${surah}` : `/surah/${surah}?ayah=${ayah}`);
}
