import { Plotter, StepPanel, ValueSections } from '@blinkbench/mobile/components/features/debugger';
import { SimulationSidebar } from '@blinkbench/mobile/components/features/simulation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSchematic } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';

export function RunSidebar({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { controller, instruments } = workbench;
  const schematic = useSchematic(workbench);
  return (
    <SimulationSidebar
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
