import { describeComponent, type Component } from '@blinkbench/engine/circuit';
import type { PartState } from '@blinkbench/engine/simulation';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';

/** Fractions of the rated current. An LED fed through a pull-up is at 0.004. */
const MIN_DIM_BRIGHTNESS = 0.001;
const MIN_ON_BRIGHTNESS = 0.05;

export interface PartText {
  /** Such as "Red LED" or "220 Ω resistor". */
  formatName: (component: Component) => string;
  /** The value shown in a bubble during a run, such as "0.90 V". */
  formatReadout: (state: PartState) => string | undefined;
  /** The state in words, such as "on" or "pressed". */
  formatState: (state: PartState) => string;
}

export function usePartText(): PartText {
  const { t } = useTranslation('circuitCanvas');
  const { formatMessage, formatNumber } = useFormatters();

  function formatReadout(state: PartState): string | undefined {
    if ('isPowered' in state && !state.isPowered) return undefined;
    switch (state.type) {
      case 'buzzer':
        return state.frequencyHz > 0 ? `${Math.round(state.frequencyHz)} Hz` : undefined;
      case 'servo':
        return `${Math.round(state.angleDegrees)}°`;
      case 'ultrasonicSensor':
        return `${Math.round(state.distanceCm)} cm`;
      case 'lightSensor':
      case 'temperatureSensor':
        return `${formatNumber(state.outputVoltage ?? 0, 2)} V`;
      default:
        return undefined;
    }
  }

  // A run formats states on every frame, so the translations are looked up once.
  const words = t('states', { returnObjects: true }) as Record<string, string>;

  function formatState(state: PartState): string {
    switch (state.type) {
      case 'uno':
        return state.builtInLedBrightness >= MIN_ON_BRIGHTNESS ? words.builtInLedOn : words.builtInLedOff;
      case 'led':
        if (state.brightness < MIN_DIM_BRIGHTNESS) return words.off;
        return state.brightness < MIN_ON_BRIGHTNESS ? words.dim : words.on;
      case 'pushButton':
        return state.pressed ? words.pressed : words.released;
      case 'potentiometer':
        return `${Math.round(state.position * 100)}%`;
      case 'buzzer':
        return formatReadout(state) ?? words.silent;
      case 'bluetoothModule':
        if (!state.isPowered) return words.unpowered;
        return state.isLinked ? words.linked : words.on;
      default:
        return formatReadout(state) ?? words.unpowered;
    }
  }

  const formatName = (component: Component): string => formatMessage(describeComponent(component));
  return { formatName, formatReadout, formatState };
}

export function usePartName(): PartText['formatName'] {
  return usePartText().formatName;
}
