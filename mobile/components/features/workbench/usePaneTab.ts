import type { PaneTab } from '@blinkbench/mobile/components/features/simulation';
import { useState } from 'react';

import type { WorkbenchState } from './useWorkbench';

/**
 * Holds the simulation pane's tab. It switches to the program when stepping starts, and to the plotter when that opens.
 */
export function usePaneTab(
  { isStepping, instruments: { isPlotterVisible } }: WorkbenchState,
  hasSensors: boolean,
): [PaneTab | undefined, (tab: PaneTab) => void] {
  const [tab, setTab] = useState<PaneTab | undefined>(isStepping ? 'program' : undefined);
  const [previous, setPrevious] = useState({ isStepping, isPlotterVisible });
  if (previous.isStepping !== isStepping || previous.isPlotterVisible !== isPlotterVisible) {
    setPrevious({ isStepping, isPlotterVisible });
    if (isStepping && !previous.isStepping) setTab('program');
    if (isPlotterVisible && !previous.isPlotterVisible) setTab(hasSensors ? 'sensors' : 'serial');
  }
  return [tab, setTab];
}
