import { createContext, useContext } from 'react';

import type { Bindings, SliderId } from '../layouts/controls';
import type { PadInput } from './pad-input';

interface PadContextValue {
  input: PadInput;
  commands: Bindings['bindings'];
  /** Shown above each slider's command. */
  sliderNames?: Record<SliderId, string>;
  /** The side of one button. A cluster is three cells wide and high. */
  cellSize: number;
  isDisabled: boolean;
}

export const PadContext = createContext<PadContextValue | null>(null);

export function usePad(): PadContextValue {
  const pad = useContext(PadContext);
  if (!pad) throw new Error('usePad requires a PadContext provider');
  return pad;
}
