import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a second, interruptible render, so that the rest is drawn without them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
