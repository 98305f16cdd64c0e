import type { Step } from '@blinkbench/contracts/content';

import type { StepWorkState } from '../useStepWork';
import type { StepNavigation } from './StepBars';

export interface StepViewProps<StepType extends Step> extends StepWorkState {
  step: StepType;
  navigation: StepNavigation;
}
