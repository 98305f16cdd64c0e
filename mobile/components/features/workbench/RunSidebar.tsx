import { Plotter, StepPanel, ValueSections } from '@blinkbench/mobile/components/features/debugger';
import { SimulationSidebar } from '@blinkbench/mobile/components/features/simulation';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOperableSchematic } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';
import { useWorkbenchLayout } from './useWorkbenchLayout';

export function RunSidebar({ workbench }: { workbench: WorkbenchState }): ReactElement | null {
  const { controller, instruments } = workbench;
  const schematic = useOperableSchematic(workbench);
  const { hasToolRail } = useWorkbenchLayout();
  const isSheetOpen = useStore(workbench.editorStore, (state) =>
    workbench.isCodeInFront ? state.isBlockSheetOpen : state.openPalette === 'circuit',
  );
  const isStopped = workbench.status === 'stopped';
  const isBelowScene = workbench.hasScene && workbench.isWide;
  // On a phone in landscape, the last run's output yields width to the editing panels.
  if (isStopped && isSheetOpen && !workbench.isWide) return null;
  return (
    <SimulationSidebar
      className={mergeClasses(
        isStopped && hasToolRail && 'w-[250px] px-2',
        isBelowScene && 'w-auto flex-1 border-l-0 border-t px-2',
      )}
      isShort={isBelowScene}
      controller={controller}
      schematic={schematic}
      problems={workbench.problems}
      plotter={instruments.isPlotterVisible && <Plotter controller={controller} instruments={instruments} />}
      stepPanel={
        workbench.isStepping &&
        !workbench.isCodeVisible && (
          <View className="-mx-4 -mt-px">
            <StepPanel controller={controller} hasValues={false} />
          </View>
        )
      }
      inspector={<ValueSections controller={controller} />}
    />
  );
}
