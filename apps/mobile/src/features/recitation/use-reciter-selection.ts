import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Reciter } from '../../domain/recitation';
import { useEntitlement } from '../billing';
import { useRecitationPlayer } from './use-recitation-player';

/**
 * Returns a function that selects a reciter. For a locked one it opens the Premium screen, and
 * selects the reciter if the user subscribes while the calling component is mounted.
 */
export function useReciterSelection(): (reciter: Reciter) => void {
  const { isPremium } = useEntitlement();
  const player = useRecitationPlayer();
  const lockedIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (isPremium && lockedIdRef.current !== null) player.setReciter(lockedIdRef.current);
    lockedIdRef.current = null;
  }, [isPremium, player]);

  return (reciter) => {
    const isLocked = reciter.isPremium && !isPremium;
    lockedIdRef.current = isLocked ? reciter.id : null;
    if (isLocked) router.push('/premium');
    else player.setReciter(reciter.id);
  };
}
