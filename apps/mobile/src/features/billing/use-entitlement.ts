import { useCallback } from 'react';
import { isEntitlementActive } from '../../domain/entitlement';
import { DAY_MS } from '../../domain/time';
import { useClockValue } from '../../services';
import { entitlementValue, useValue } from '../../store';

/** Tells whether premium is active, with or without a network, and re-renders when it expires. */
export function useEntitlement(): { isPremium: boolean } {
  const entitlement = useValue(entitlementValue);
  const calculateStatus = useCallback(
    (now: Date) => {
      const isPremium = isEntitlementActive(entitlement, now);
      const expiresAt = isPremium ? entitlement?.expiresAt : null;
      return { isPremium, validUntil: new Date(expiresAt ?? now.getTime() + DAY_MS) };
    },
    [entitlement],
  );
  return useClockValue(calculateStatus);
}
