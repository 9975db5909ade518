import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForegroundListener, useServices } from '../../services';
import { useStore } from '../../store';
import { syncEntitlement } from '../../tasks/billing/entitlement';
import { useEntitlement } from './use-entitlement';

/** Syncs at launch, in the foreground, at expiry and on each event of the store. Call it once. */
export function useEntitlementSync(): void {
  const services = useServices();
  const store = useStore();
  const { isPremium } = useEntitlement();
  const { mutate: startSync } = useMutation({
    mutationFn: () => syncEntitlement({ services, store }),
    onError: (error) => services.errorReporter.reportError(error),
  });

  useEffect(() => services.billingClient.addPurchaseListener(startSync), [services, startSync]);
  // A subscription that expires while the app is open has usually been renewed.
  useEffect(() => startSync(), [startSync, isPremium]);
  useForegroundListener(startSync);
}
