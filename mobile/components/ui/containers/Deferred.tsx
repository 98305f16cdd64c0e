import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts its children right after the views around it, in a render that touches can interrupt. For pictures, and for
 * the last sections of a screen.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
