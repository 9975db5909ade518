import { createContext, use } from 'react';

export interface PinGuard {
  /** Runs `action` once the user has entered the PIN, or has set one if there is none. */
  requirePin(action: () => void): void;
  changePin(): void;
}

export const PinContext = createContext<PinGuard | null>(null);

export function usePinGuard(): PinGuard {
  const guard = use(PinContext);
  if (!guard) throw new Error('usePinGuard requires a PinProvider');
  return guard;
}
