import type { Schematic } from '@blinkbench/engine/circuit';
import type { SceneSetup } from '@blinkbench/engine/scenes';
import { omitReadOnlySensors, type RunnableCircuit } from '@blinkbench/mobile/components/features/simulation';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WorkbenchState } from './useWorkbench';

/** Renders the caller after every edit. */
export function useCircuit({ history }: WorkbenchState): RunnableCircuit {
  return useStore(history, ({ value }) => value);
}

/** The result keeps its identity across edits of the program. */
export function useSchematic({ history }: WorkbenchState): Schematic {
  return useStore(
    history,
    useShallow(({ value: { components, wires } }) => ({ components, wires })),
  );
}

export function useSceneSetup({ history }: WorkbenchState): SceneSetup | undefined {
  return useStore(history, ({ value }) => value.scene);
}

export function useHasSerialCalls({ history }: WorkbenchState): boolean {
  return useStore(history, ({ value: { program } }) =>
    [{ text: program.source ?? program.generatedC }, ...(program.files ?? [])].some(({ text }) =>
      text.includes('Serial.'),
    ),
  );
}

/** Returns the schematic for the controls of a run. */
export function useOperableSchematic(workbench: WorkbenchState): Schematic {
  return omitReadOnlySensors(useSchematic(workbench), useSceneSetup(workbench));
}
