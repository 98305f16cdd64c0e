import type { InputValue, PartInputs } from './values';

interface TwoTerminalElement {
  fromPin: string;
  toPin: string;
  /** The bits of the part's levels, which its behaviour sets, that the element depends on. */
  levelMask?: number;
}

export interface ResistorElement<Inputs = PartInputs> extends TwoTerminalElement {
  kind: 'resistor';
  /** For a variable resistor, its nominal value. */
  resistanceOhms: number;
  getResistanceOhms?: (inputs: Inputs) => number;
  /** Marks a winding, which needs a driver and a flyback diode. */
  isInductive?: boolean;
}

/** Closed while the part's `input`, or without one its levels, equals `closedValue`. */
export interface SwitchElement extends TwoTerminalElement {
  kind: 'switch';
  input?: string;
  closedValue: InputValue;
}

/** Conducts from `fromPin` to `toPin`. */
export interface DiodeElement extends TwoTerminalElement {
  kind: 'diode';
  forwardVoltage: number;
  resistanceOhms: number;
}

export const LED_COLORS = ['red', 'yellow', 'green', 'blue', 'orange', 'white'] as const;
export type LedColor = (typeof LED_COLORS)[number];

/** A diode that emits light, and needs a series resistor. */
export interface LedElement extends Omit<DiodeElement, 'kind'> {
  kind: 'led';
  color: LedColor;
  /** Marks a display segment that is rated for pulses, so that the current limits apply to means over time. */
  isMultiplexed?: boolean;
}

/** The idle load of an active part, from its supply pin (`fromPin`) to its ground pin. The first load powers the part. */
export interface LoadElement extends TwoTerminalElement {
  kind: 'load';
  resistanceOhms: number;
  minVoltage: number;
  /** Set if the supply pin is rated for more than 6 V. */
  maxVoltage?: number;
  /** What the real part draws while it works, where that is more than an I/O pin can supply. */
  workingCurrentMa?: number;
}

export interface OutputConditions<Inputs = PartInputs> {
  /** Of the output's `fromPin`, above the part's ground pin. */
  supplyVoltage: number;
  inputs: Inputs;
  /** The part's levels, masked by the output's `levelMask`. They start at 0. */
  levels: number;
  /** Bit N is the logic level of `sensePins[N]`. */
  senseLevels: number;
}

/** A voltage at `toPin` while the part is powered. It draws current from `fromPin`, and sinks it to the part's ground. */
export interface OutputElement<Inputs = PartInputs> extends TwoTerminalElement {
  kind: 'output';
  /** Volts above the part's ground pin, or null for high impedance. */
  getVoltage: (conditions: OutputConditions<Inputs>) => number | null;
  /** Logic inputs that act within a PWM period. An open one reads high. */
  sensePins?: readonly string[];
  /** The output is ideal without it. */
  resistanceOhms?: number;
}

/** An ideal floating source: `fromPin` is `voltage` above `toPin`. */
export interface SourceElement extends TwoTerminalElement {
  kind: 'source';
  voltage: number;
}

export interface CapacitorElement extends TwoTerminalElement {
  kind: 'capacitor';
  capacitanceMicrofarads: number;
}

/**
 * The channel from collector or drain (`fromPin`) to emitter or source. It passes at most `transconductanceSiemens`
 * times the voltage by which `controlPin` is more than `thresholdVoltage` above `toPin`.
 */
export interface TransistorElement extends TwoTerminalElement {
  kind: 'transistor';
  controlPin: string;
  thresholdVoltage: number;
  transconductanceSiemens: number;
  /** The drop while fully on. At 0 the channel conducts in both directions. */
  saturationVoltage: number;
  resistanceOhms: number;
}

export type Element<Inputs = PartInputs> =
  | ResistorElement<Inputs>
  | SwitchElement
  | DiodeElement
  | LedElement
  | LoadElement
  | OutputElement<Inputs>
  | SourceElement
  | CapacitorElement
  | TransistorElement;

export const MAX_LED_CURRENT_MA = 20;
/** Above the 0.085 mA that a pull-up drives through an LED. */
export const LED_ON_CURRENT_MA = 0.2;
export const LED_FORWARD_VOLTAGE = 2;
export const LED_SERIES_OHMS = 220;
export const SILICON_FORWARD_VOLTAGE = 0.7;
export const JUNCTION_OHMS = 0.01;
const MIN_OPERATING_VOLTAGE = 2.7;

export function createLed(fromPin: string, toPin: string, color: LedColor): LedElement {
  return { kind: 'led', fromPin, toPin, color, forwardVoltage: LED_FORWARD_VOLTAGE, resistanceOhms: JUNCTION_OHMS };
}

export function createDiode(fromPin: string, toPin: string): DiodeElement {
  return { kind: 'diode', fromPin, toPin, forwardVoltage: SILICON_FORWARD_VOLTAGE, resistanceOhms: JUNCTION_OHMS };
}

/** Creates a load from `vcc` to `gnd` that draws `currentMa` at 5 V. */
export function createLoad(currentMa: number, overrides?: Partial<LoadElement>): LoadElement {
  const resistanceOhms = 5000 / currentMa;
  return {
    kind: 'load',
    fromPin: 'vcc',
    toPin: 'gnd',
    resistanceOhms,
    minVoltage: MIN_OPERATING_VOLTAGE,
    ...overrides,
  };
}

export function createPullUp(toPin: string, resistanceOhms: number): ResistorElement<unknown> {
  return { kind: 'resistor', fromPin: 'vcc', toPin, resistanceOhms };
}

/** Creates a push-pull output that is high while the bit of `levelMask` is set. */
export function createDigitalOutput(toPin: string, levelMask = 1): OutputElement<unknown> {
  return {
    kind: 'output',
    fromPin: 'vcc',
    toPin,
    levelMask,
    getVoltage: ({ levels, supplyVoltage }) => (levels ? supplyVoltage : 0),
  };
}

/** Creates an output that pulls `toPin` low while the part's levels are 1. */
export function createOpenDrainOutput(toPin: string): OutputElement<unknown> {
  return { ...createDigitalOutput(toPin), resistanceOhms: 50, getVoltage: ({ levels }) => (levels ? 0 : null) };
}

/** Creates the two halves of a potentiometer. At an `input` of 0 the wiper is joined to `startPin`. */
export function createDivider<Name extends string>(
  [startPin, wiperPin, endPin]: string[],
  resistanceOhms: number,
  input: Name,
): ResistorElement<Record<Name, number>>[] {
  const half = { kind: 'resistor', resistanceOhms } as const;
  return [
    { ...half, fromPin: startPin, toPin: wiperPin, getResistanceOhms: (inputs) => resistanceOhms * inputs[input] },
    { ...half, fromPin: wiperPin, toPin: endPin, getResistanceOhms: (inputs) => resistanceOhms * (1 - inputs[input]) },
  ];
}
