import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Profile } from '../../domain/account';
import { profileValue, useStore } from '../../store';

type SignedInAction = (user: Profile) => void;

/**
 * Returns a function that runs `action` for a signed-in user. A guest signs in first, and the
 * action runs once this screen is back; it is dropped if they cancel. Call the hook in a component
 * that stays mounted meanwhile, such as the screen.
 */
export function useRequireSignIn(): (action: SignedInAction) => void {
  const store = useStore();
  const pendingActionRef = useRef<SignedInAction | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      const user = store.getValue(profileValue);
      pendingActionRef.current = null;
      if (user) pendingAction?.(user);
    }, [store]),
  );

  return useCallback(
    (action) => {
      const user = store.getValue(profileValue);
      if (user) return action(user);
      pendingActionRef.current = action;
      router.navigate('/sign-in');
    },
    [store],
  );
}
