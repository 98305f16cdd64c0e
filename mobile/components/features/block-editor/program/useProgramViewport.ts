import { useState } from 'react';
import { Dimensions } from 'react-native';

import type { BlockSize } from '../blocks/block-appearance';
import { ProgramViewport } from './program-viewport';

/** The usual share of the window, which decides the rows that are mounted before the list has been measured. */
const HEIGHT_FRACTIONS: Record<BlockSize, number> = { regular: 0.85, tray: 0.6, compact: 0.3 };

export function useProgramViewport(size: BlockSize): ProgramViewport {
  const [viewport] = useState(() => new ProgramViewport(Dimensions.get('window').height * HEIGHT_FRACTIONS[size]));
  return viewport;
}
