import { isCircuitStep, type CircuitStep, type Lesson } from '@blinkbench/contracts/content';
import type { Schematic } from '@blinkbench/engine/circuit';
import { useGoalResult } from '@blinkbench/mobile/components/features/goals';
import { Button, Card, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { isContinuation, isProvidedPartMissing } from '../starter-circuit';
import { getOpeningCircuit } from '../useStepWork';

/** Shows a notice when a step does not continue the previous step's circuit. */
export function OwnCircuitNotice({ lesson, step }: { lesson: Lesson; step: CircuitStep }): ReactElement | null {
  const { t } = useTranslation('lessonPlayer');
  const previousStep = lesson.steps.slice(0, lesson.steps.indexOf(step)).findLast(isCircuitStep);
  if (!previousStep || isContinuation(step, previousStep)) return null;
  return (
    <Text variant="caption" className="font-semibold text-info-ink">
      {t('circuit.ownCircuit', { number: lesson.steps.indexOf(previousStep) + 1 })}
    </Text>
  );
}

interface LessonWiringCardProps {
  message: string;
  onUseLessonWiring: () => void;
}

function LessonWiringCard({ message, onUseLessonWiring }: LessonWiringCardProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  return (
    <Card tone="warning" className="gap-2 rounded-panel p-3">
      <Text className="font-semibold text-sm text-warning-ink">{message}</Text>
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

interface MissingPartNoticeProps {
  lesson: Lesson;
  step: CircuitStep;
  schematic: Schematic;
  onReplaceSchematic: (schematic: Schematic) => void;
}

/** Offers the opening wiring of a build step if one of its parts was deleted, or the stored work predates that part. */
export function MissingPartNotice({
  lesson,
  step,
  schematic,
  onReplaceSchematic,
}: MissingPartNoticeProps): ReactElement | null {
  const { t } = useTranslation('lessonPlayer');
  const { components, wires } = getOpeningCircuit(lesson, step);
  if (!isProvidedPartMissing(step, { components, wires }, schematic)) return null;
  return (
    <LessonWiringCard
      message={t('circuit.missingPart')}
      onUseLessonWiring={() => onReplaceSchematic({ components, wires })}
    />
  );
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
  return <LessonWiringCard message={t('circuit.otherWiring')} onUseLessonWiring={onUseLessonWiring} />;
}
