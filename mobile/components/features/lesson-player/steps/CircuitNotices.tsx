import { isCircuitStep, type CircuitStep, type Lesson } from '@blinkbench/contracts/content';
import type { Schematic } from '@blinkbench/engine/circuit';
import { useGoalResult } from '@blinkbench/mobile/components/features/goals';
import { Banner, Button, Card, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { isContinuation } from '../starter-circuit';

/** Says so when a step does not go on with the circuit of the one before. */
export function OwnCircuitNotice({ lesson, step }: { lesson: Lesson; step: CircuitStep }): ReactElement | null {
  const { t } = useTranslation('lessonPlayer');
  const previousStep = lesson.steps.slice(0, lesson.steps.indexOf(step)).findLast(isCircuitStep);
  if (!previousStep || isContinuation(step, previousStep)) return null;
  return <Banner tone="info" message={t('circuit.ownCircuit', { number: lesson.steps.indexOf(previousStep) + 1 })} />;
}

interface WiringNoticeProps {
  step: CircuitStep;
  /** Read once. */
  initialSchematic: Schematic;
  onUseLessonWiring: () => void;
}

/** Offers the lesson's wiring if the reference program of a blocks step fails on the learner's. */
export function WiringNotice({ step, initialSchematic, onUseLessonWiring }: WiringNoticeProps): ReactElement | null {
  const { t } = useTranslation('lessonPlayer');
  const [circuit] = useState({ ...initialSchematic, program: step.solution.program });
  const { result } = useGoalResult(step.goal, circuit);
  if (!result || result.isPassed) return null;
  return (
    <Card tone="warning" className="gap-2 rounded-panel p-3">
      <Text className="font-semibold text-sm text-warning-ink">{t('circuit.otherWiring')}</Text>
      <Button
        variant="outline"
        size="sm"
        className="bg-card"
        label={t('circuit.useLessonWiring')}
        onPress={onUseLessonWiring}
      />
    </Card>
  );
}
