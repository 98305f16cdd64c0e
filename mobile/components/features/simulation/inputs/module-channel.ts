import { getPartDefinition, type Schematic } from '@blinkbench/engine/circuit';
import type { SimulationFrame } from '@blinkbench/engine/simulation';
import type { LineChannel } from '@blinkbench/mobile/components/features/control';

import type { SimulationController } from '../run/simulation-controller';

export function hasLinkableModule({ components }: Schematic): boolean {
  return components.some(({ type }) => 'isLinked' in getPartDefinition(type).outputs);
}

/** Returns the id of the first Bluetooth module that is powered and wired to an open serial port. */
export function findLinkedModuleId(frame: SimulationFrame | null): string | undefined {
  for (const componentId in frame?.parts) {
    const part = frame.parts[componentId];
    if ('isLinked' in part && part.isLinked) return componentId;
  }
  return undefined;
}

/** Gives the running circuit's Bluetooth module the interface of a real one. */
export function createModuleChannel(controller: SimulationController): LineChannel {
  return {
    async send(line) {
      const componentId = findLinkedModuleId(controller.store.getState().frame);
      if (componentId !== undefined) controller.sendBluetoothLine(componentId, line);
      return componentId !== undefined;
    },

    onLine: (listener) =>
      controller.store.subscribe(({ frame }, { frame: previousFrame }) => {
        if (!frame || frame.bluetoothLines === previousFrame?.bluetoothLines) return;
        const reportedIndex = previousFrame?.bluetoothLines.findLast((line) => line.isComplete)?.index ?? -1;
        for (const line of frame.bluetoothLines) if (line.isComplete && line.index > reportedIndex) listener(line.text);
      }),
  };
}
