import { estimateLedCurrents, MAX_LED_CURRENT_MA, type Schematic } from '@blinkbench/engine/circuit';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useDeferredValue, type ReactElement } from 'react';

const DIM_CURRENT_MA = 1;

/** Shows the current through an LED, or through the LED that a resistor protects. */
export function LedCurrentNote({
  schematic,
  componentId,
}: {
  schematic: Schematic;
  componentId: string;
}): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatNumber } = useFormatters();
  // The estimate solves the circuit, which must not delay the response to a tap.
  const deferredSchematic = useDeferredValue<Schematic | null>(schematic, null);
  const estimates = deferredSchematic ? estimateLedCurrents(deferredSchematic) : [];
  const currentsMa = estimates
    .filter(({ ledId, componentIds }) => ledId === componentId || componentIds.includes(componentId))
    .map((estimate) => estimate.currentMa);
  if (currentsMa.length === 0) return null;

  const currentMa = Number(Math.max(...currentsMa).toFixed(1));
  const level = currentMa > MAX_LED_CURRENT_MA ? 'high' : currentMa < DIM_CURRENT_MA ? 'dim' : 'safe';
  const tone = ({ high: 'warning', dim: 'info', safe: 'accent' } as const)[level];
  return (
    <Banner
      tone={tone}
      message={t(`ledCurrent.${level}`, { current: formatNumber(currentMa, 1), limit: MAX_LED_CURRENT_MA })}
    />
  );
}
