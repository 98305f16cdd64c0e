import {
  describeComponent,
  formatPropValue,
  readStateValue,
  type Component,
  type PartState,
  type PropDefinition,
  type PropValue,
  type Unit,
} from '@blinkbench/engine/circuit';
import { i18n, useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';

import { findReadoutValue } from './controls/readouts';
import type { StateWords } from './drawings/part-drawing';
import { getPartDrawing } from './drawings/part-drawings';

/** A rate of zero shows no bubble. */
const RATE_UNITS: readonly Unit[] = ['Hz', 'rpm'];
const FRACTIONAL_UNITS: readonly Unit[] = ['lx', '°C', 'kg', 'g'];

export interface PartText {
  /** Such as "Red LED" or "220 Ω resistor". */
  formatKind: (component: Component) => string;
  /** The part's label, or else its kind. */
  formatName: (component: Component) => string;
  /** Such as "100 nF" or "Anode (+)". */
  formatProp: (name: string, prop: PropDefinition, value: PropValue) => string;
  formatValue: (value: number, unit: Unit) => string;
  /** The value shown in a bubble during a run, such as "0.90 V". */
  formatReadout: (state: PartState) => string | undefined;
  /** The state in words, such as "on" or "pressed". */
  formatState: (state: PartState) => string | undefined;
}

export function usePartText(): PartText {
  const { t, language } = useTranslation('circuitCanvas');
  const { formatMessage, formatNumber } = useFormatters();
  // A run formats states on every frame, and `t` would copy and translate all the words for each caller.
  const words: StateWords = i18n.getResource(language, 'circuitCanvas', 'states');

  function formatValue(value: number, unit: Unit): string {
    if (unit === 'ratio') return `${Math.round(value * 100)}%`;
    if (unit === '%' || unit === '°') return `${Math.round(value)}${unit}`;
    if (unit === 'V') return `${formatNumber(value, 2)} V`;
    return `${FRACTIONAL_UNITS.includes(unit) ? formatNumber(value) : Math.round(value)} ${unit}`;
  }

  function formatReadout(state: PartState): string | undefined {
    const readout = findReadoutValue(state.type);
    if (!readout || state.isPowered === false) return undefined;
    const value = Number(readStateValue(state, readout.name));
    return value === 0 && RATE_UNITS.includes(readout.unit) ? undefined : formatValue(value, readout.unit);
  }

  function formatState(state: PartState): string | undefined {
    if (state.isPowered === false) return words.unpowered;
    return formatReadout(state) ?? getPartDrawing(state).describeState?.(state, words);
  }

  const formatKind = (component: Component): string => formatMessage(describeComponent(component));
  const formatName = (component: Component): string => component.label ?? formatKind(component);
  const formatProp: PartText['formatProp'] = (name, prop, value) =>
    typeof value === 'string' ? t(`parts:props.${name}.${value}`) : formatPropValue(prop, value, language);
  return { formatKind, formatName, formatProp, formatValue, formatReadout, formatState };
}

export function usePartName(): PartText['formatName'] {
  return usePartText().formatName;
}
