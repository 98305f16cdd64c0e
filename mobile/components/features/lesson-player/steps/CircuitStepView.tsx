import type { CircuitStep } from '@blinkbench/contracts/content';
import { Screen } from '@blinkbench/mobile/components/layout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStarterCircuit } from '../useStarterCircuit';
import type { StepViewProps } from './step-props';
import { CompactStepHeader } from './StepBars';
import { StepWorkbench } from './StepWorkbench';

export function CircuitStepView(props: StepViewProps<CircuitStep>): ReactElement {
  const { step, work, navigation } = props;
  const { t } = useTranslation();
  const starter = useStarterCircuit(navigation.lesson, step);
  const circuit = work.circuit ?? starter;
  if (circuit) return <StepWorkbench {...props} circuit={circuit} />;
  return (
    <Screen>
      <CompactStepHeader {...navigation} />
      <View role="progressbar" aria-label={t('loading')} className="flex-1 bg-canvas" />
    </Screen>
  );
}
