import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SimulationController } from './run/simulation-controller';
import { INITIAL_SIMULATION_STATE, type SimulationState } from './run/simulation-state';

/** False in a page of the simulation pane that is mounted but hidden. */
export const IsPageVisibleContext = createContext(true);

/** Selects from the run's state. A hidden page gets the initial state, so that the run does not render it. */
export function useVisibleRunState<Value>(
  controller: SimulationController,
  selectValue: (state: SimulationState) => Value,
): Value {
  const isVisible = use(IsPageVisibleContext);
  return useStore(controller.store, (state) => selectValue(isVisible ? state : INITIAL_SIMULATION_STATE));
}
