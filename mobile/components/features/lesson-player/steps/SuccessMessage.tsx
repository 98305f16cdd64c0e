import type { CircuitStep } from '@blinkbench/contracts/content';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

interface SuccessMessageProps {
  step: Pick<CircuitStep, 'goal' | 'success'>;
  /** Whether the learner has run the circuit as it is now. */
  hasRun: boolean;
}

export function SuccessMessage({ step: { goal, success }, hasRun }: SuccessMessageProps): ReactElement {
  const { t } = useTranslation('goals');
  // A behaviour test passes without a run, while the LED on the canvas is still dark.
  const shouldPromptRun = !hasRun && goal.some(({ type }) => type === 'behavior' || type === 'safety');
  return (
    <>
      <Text variant="heading" className="text-base leading-5">
        {success}
      </Text>
      <Text variant="caption">{shouldPromptRun ? t('runPrompt') : t('allMet', { count: goal.length })}</Text>
    </>
  );
}
