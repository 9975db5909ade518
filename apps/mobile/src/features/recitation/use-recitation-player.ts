import { useSyncExternalStore } from 'react';
import {
  createRecitationPlayer,
  type RecitationSession,
} from '../../tasks/recitation/recitation-player';
import { createInstanceHook } from './create-instance-hook';

/** Returns the player that the reader and the mini-player share. */
export const useRecitationPlayer = createInstanceHook(createRecitationPlayer);

export function useRecitationSession(): RecitationSession | null {
  const player = useRecitationPlayer();
  return useSyncExternalStore(player.addListener, player.getState);
}

/** Returns the ayah of `surah` that the player is on (`BASMALA_AYAH` for the basmala), or null. */
export function useRecitedAyah(surah: number): number | null {
  const player = useRecitationPlayer();
  return useSyncExternalStore(player.addListener, () => {
    const position = player.getState()?.position;
    return position?.surah === surah ? position.ayah : null;
  });
}
