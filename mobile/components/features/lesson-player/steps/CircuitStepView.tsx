import type { CircuitStep } from '@blinkbench/contracts/content';
import { useState, type ReactElement } from 'react';

import { getOpeningCircuit } from '../useStepWork';
import type { StepViewProps } from './step-props';
import { StepWorkbench } from './StepWorkbench';

export function CircuitStepView(props: StepViewProps<CircuitStep>): ReactElement {
  const { step, work, navigation } = props;
  const [starter] = useState(() => getOpeningCircuit(navigation.lesson, step));
  return <StepWorkbench {...props} circuit={work.circuit ?? starter} />;
}
