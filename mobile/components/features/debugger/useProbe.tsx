import { findComponent, type Schematic } from '@blinkbench/engine/circuit';
import { isBoardType, listTargetIds, type CanvasTarget } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { isOperatedByTap, type CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { usePinText } from '@blinkbench/mobile/components/features/circuit-editor';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectCurrentRange, selectVoltageRange, type RangedReading } from './meter-ranges';

interface ProbeLabelProps {
  controller: SimulationController;
  schematic: Schematic;
  target: CanvasTarget;
}

function ProbeLabel({ controller, schematic, target }: ProbeLabelProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatNumber } = useFormatters();
  const { formatPart, formatPinWithPart } = usePinText(schematic);
  const reading = useStore(
    controller.store,
    useShallow(() => controller.readProbe(target)),
  );
  const voltage = reading?.voltage ?? null;
  const currentMa = Math.abs(reading?.currentMa ?? 0);

  function formatReading({ value, fractionDigits, unit }: RangedReading): string {
    return `${formatNumber(value, fractionDigits)} ${unit}`;
  }

  function formatName(): string {
    if (target.kind === 'pin') return capitalizeText(formatPinWithPart(target.pinId));
    const component = target.kind === 'component' && findComponent(schematic, target.componentId);
    return component ? formatPart(component) : t('probe.wire');
  }

  return (
    <Text variant="span" role="status">
      <Text variant="span" className="font-medium text-caption text-code-ink">{`${formatName()}\n`}</Text>
      <Text variant="span" className="font-mono-bold">
        {voltage === null ? t('values.floating') : formatReading(selectVoltageRange(voltage))}
        <Text variant="span" className="text-accent-soft">{`  ${formatReading(selectCurrentRange(currentMa))}`}</Text>
      </Text>
    </Text>
  );
}

interface Probe {
  highlight: CanvasHighlight | undefined;
  /** A board has no voltage of its own, so it clears the probe, as null does. */
  setTarget: (target: CanvasTarget | null) => void;
}

/** Shows the live voltage and current of one pin, wire or part until the run stops. */
export function useProbe(controller: SimulationController, schematic: Schematic): Probe {
  const [target, setTarget] = useState<CanvasTarget | null>(null);
  const isStopped = useStore(controller.store, (state) => state.status === 'stopped');
  if (isStopped && target) setTarget(null);

  return {
    highlight: target
      ? {
          tone: 'probe',
          label: <ProbeLabel controller={controller} schematic={schematic} target={target} />,
          ...listTargetIds(target),
        }
      : undefined,
    setTarget: useLatestCallback((tappedTarget: CanvasTarget | null) => {
      const component = tappedTarget?.kind === 'component' && findComponent(schematic, tappedTarget.componentId);
      // Operating a control must not cover what it controls, nor move the probe that watches its effect.
      const isOperated = component && isOperatedByTap(component);
      if (isOperated && (target || controller.store.getState().status === 'running')) return;
      setTarget(component && isBoardType(component.type) ? null : tappedTarget);
    }),
  };
}
