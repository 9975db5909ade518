import type { ReactNode } from 'react';
import { purchaseProblemValue, useValue } from '../../store';
import { ActiveScreen } from './active-screen';
import { OfferScreen } from './offer-screen';
import { useEntitlement } from './use-entitlement';
import { usePurchaseActions } from './use-purchase-actions';
import { WaitingScreen } from './waiting-screen';

export function PremiumScreen(): ReactNode {
  const { isPremium } = useEntitlement();
  const storedProblem = useValue(purchaseProblemValue);
  const actions = usePurchaseActions();
  const problem = actions.purchase.data === 'deferred' ? 'pending' : storedProblem;

  if (isPremium) return <ActiveScreen actions={actions} />;
  // The plans are hidden, so that nobody pays twice.
  if (problem === 'pending' || problem === 'unverified') {
    return <WaitingScreen problem={problem} actions={actions} />;
  }
  return <OfferScreen isReceiptRejected={problem === 'rejected'} actions={actions} />;
}
