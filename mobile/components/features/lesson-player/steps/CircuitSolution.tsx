import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { BlockProgramView } from '@blinkbench/mobile/components/features/block-editor';
import { CircuitCanvas } from '@blinkbench/mobile/components/features/circuit-canvas';
import { CodePanel } from '@blinkbench/mobile/components/features/code-view';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { StepSolution } from '../step-solution';

const HEIGHT_FRACTION = 0.52;
const FRAME_CLASSES = 'overflow-hidden rounded-panel border border-line bg-canvas';

/** Shows everything that using `solution` replaces. */
export function CircuitSolution({ solution: { schematic, program } }: { solution: StepSolution }): ReactElement {
  const height = (useWindowDimensions().height * HEIGHT_FRACTION) / (schematic && program ? 2 : 1);
  return (
    <>
      {schematic && (
        <View className={FRAME_CLASSES} style={{ height }}>
          <CircuitCanvas schematic={schematic} />
        </View>
      )}
      {program && (
        <View className={FRAME_CLASSES} style={{ height }}>
          {program.source ? (
            <CodePanel source={program.source} />
          ) : (
            <BlockProgramView program={program.blocks ?? EMPTY_BLOCK_PROGRAM} size="compact" />
          )}
        </View>
      )}
    </>
  );
}
