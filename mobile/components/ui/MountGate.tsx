import { useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts its children when `isOpen`, and keeps them from then on. Close it around a prerendered tree while updates are
 * frequent: each one restarts an unfinished background render, which on a slow device then never completes.
 */
export function MountGate({ isOpen, children }: PropsWithChildren<{ isOpen: boolean }>): ReactNode {
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);
  return wasOpen && children;
}
