import type { CircuitStep } from '@blinkbench/contracts/content';
import { BlockProgramView } from '@blinkbench/mobile/components/features/block-editor';
import { CircuitCanvas } from '@blinkbench/mobile/components/features/circuit-canvas';
import { CodePanel } from '@blinkbench/mobile/components/features/code-view';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

const HEIGHT_FRACTION = 0.52;

function SolutionContent({ type, solution }: Pick<CircuitStep, 'type' | 'solution'>): ReactElement {
  const { blocks, source } = solution.program;
  if (type === 'blocks' && source) return <CodePanel source={source} />;
  if (type === 'blocks' && blocks) return <BlockProgramView program={blocks} size="compact" />;
  return <CircuitCanvas schematic={solution} />;
}

/** The reference circuit of a build step, or the reference program of a blocks step. */
export function CircuitSolution({ step }: { step: CircuitStep }): ReactElement {
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <View className="overflow-hidden rounded-panel border border-line bg-canvas" style={{ height }}>
      <SolutionContent type={step.type} solution={step.solution} />
    </View>
  );
}
