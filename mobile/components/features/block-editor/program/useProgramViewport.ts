import { ListViewport } from '@blinkbench/mobile/src/lib/list/list-viewport';
import { useState } from 'react';

import type { BlockSize } from '../blocks/block-appearance';
import type { ProgramRow } from './program-rows';
import { getMinRowHeight } from './row-layout';

export type ProgramViewport = ListViewport<ProgramRow>;

export function useProgramViewport(size: BlockSize): ProgramViewport {
  const [viewport] = useState(
    () => new ListViewport<ProgramRow>({ getMinRowHeight: (row) => getMinRowHeight(row, size) }),
  );
  return viewport;
}
