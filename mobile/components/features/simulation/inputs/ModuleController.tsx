import { ControllerPane } from '@blinkbench/mobile/components/features/control';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { createModuleChannel, findLinkedModuleId } from './module-channel';
import type { SimulationController } from '../run/simulation-controller';

export function useHasLinkedModule(controller: SimulationController): boolean {
  return useStore(controller.store, ({ frame }) => findLinkedModuleId(frame) !== undefined);
}

/** The user's pad, connected to the running circuit's Bluetooth module. */
export function ModuleController({ controller }: { controller: SimulationController }): ReactElement {
  const channel = createModuleChannel(controller);
  const isRover = useStore(controller.store, ({ frame }) => frame?.scene?.type === 'rover');
  return <ControllerPane channel={channel} isRover={isRover} />;
}
