import { MAX_PWM_DUTY, type PinState } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

export interface WatchedValue {
  kind: 'variable' | 'pin';
  label: string;
  text: string;
  /** The C type of a variable. */
  typeName?: string;
  /** Whether the last step changed it. */
  isChanged: boolean;
}

/** Lists the variables and pins while the run is stepped, and the global variables at full speed. */
export function useWatchedValues(controller: SimulationController): WatchedValue[] {
  const { t } = useTranslation('debugger');
  const { formatNumber } = useFormatters();
  const debug = useStore(controller.store, (state) => state.frame?.debug);
  const [globalVariables, setGlobalVariables] = useState(() => controller.listGlobalVariables());
  // At full speed, the variables are read again whenever the clock's text changes.
  useEffect(
    () =>
      controller.store.subscribe((state, previous) => {
        if (state.clockMs !== previous.clockMs || state.status !== previous.status) {
          setGlobalVariables(controller.listGlobalVariables());
        }
      }),
    [controller],
  );
  const { changedVariableNames = [], changedPinNames = [] } = debug?.lastStep ?? {};

  function formatPin({ name, mode, level, voltage, waveform }: PinState): string {
    if (waveform?.kind === 'pwm') return `PWM ${Math.round((100 * waveform.duty) / MAX_PWM_DUTY)}%`;
    if (waveform?.kind === 'tone') return `${Math.round(waveform.frequencyHz)} Hz`;
    if (waveform?.kind === 'servo') return `${waveform.pulseWidthUs} µs`;
    if (voltage === null) return t('values.floating');
    if (name.startsWith('A') && mode === 'input') return `${formatNumber(Math.abs(voltage), 2)} V`;
    return level ? 'HIGH' : 'LOW';
  }

  return [
    ...(debug?.variables ?? globalVariables).map(({ name, text, typeName }): WatchedValue => ({
      kind: 'variable',
      label: name,
      text,
      typeName,
      isChanged: changedVariableNames.includes(name),
    })),
    ...(debug?.pins ?? []).map((pin): WatchedValue => ({
      kind: 'pin',
      label: t('values.pin', { pinName: pin.name }),
      text: formatPin(pin),
      isChanged: changedPinNames.includes(pin.name),
    })),
  ];
}
