import { useDeferredValue } from 'react';

import type { Selection } from '../selection';

export type PanelSubject = Selection | 'palette' | null;

/** Returns what the edit panel shows. The canvas marks a new selection at once, and its panel follows. */
export function usePanelSubject(selection: Selection | null, isPaletteOpen: boolean): PanelSubject {
  const subject = selection ?? (isPaletteOpen ? 'palette' : null);
  const deferredSubject = useDeferredValue(subject);
  return selection ? deferredSubject : subject;
}
