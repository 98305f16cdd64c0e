/** `ratio` is 0 to 1, and is shown as a percentage. */
export type Unit =
  'Ω' | 'µF' | 'V' | 'mA' | 'Hz' | '°' | '°C' | 'cm' | 'lx' | 'kg' | 'g' | '°/s' | '%' | 'rpm' | 'ratio';

export type PropValue = number | string;

export interface ChoiceProp {
  kind: 'choice';
  /** The first is the default. */
  choices: readonly PropValue[];
  unit?: Unit;
  /** `hex` is written as `0x3F`; a `color` is the name of an LED colour. */
  format?: 'hex' | 'color';
}

export interface NumberProp {
  kind: 'number';
  min: number;
  max: number;
  defaultValue: number;
  /** A prop without a unit is a whole number. */
  unit?: Unit;
  commonValues: readonly number[];
}

export type PropDefinition = ChoiceProp | NumberProp;

export const RESISTANCE_RANGE = { kind: 'number', unit: 'Ω', min: 1, max: 10_000_000 } as const;

/**
 * Returns the message params for a resistance, which the translation formats in the user's locale. At most two decimals
 * remain, so that `parseResistance` never finds the text ambiguous.
 */
export function scaleResistance(resistanceOhms: number): { resistance: number; resistanceUnit: string } {
  const [divisor, resistanceUnit] =
    resistanceOhms >= 999_995 ? [1e6, 'MΩ'] : resistanceOhms >= 999.995 ? [1e3, 'kΩ'] : [1, 'Ω'];
  return { resistance: Number((resistanceOhms / divisor).toFixed(2)), resistanceUnit };
}

export type InputValue = number | string;

interface NumericInput {
  min: number;
  max: number;
  step: number;
  defaultValue: number;
}

export interface RangeInput extends NumericInput {
  kind: 'range';
  unit: Unit;
  /** What a sensor measures, where the unit does not imply it. */
  quantity?: 'light' | 'moisture';
  isLogarithmic?: boolean;
  /** Whether a spring returns the control to `defaultValue`. */
  isSelfCentering?: boolean;
}

/** 0 or 1. A `button` is 1 only while it is held. */
export interface BinaryInput extends NumericInput {
  kind: 'button' | 'toggle';
}

/** One of `keys` while it is held, else the empty string. */
export interface KeyInput {
  kind: 'key';
  keys: readonly string[];
  defaultValue: string;
}

/** An event: a signed number of steps from the present position. */
export interface StepsInput {
  kind: 'steps';
  min: number;
  max: number;
}

/** An event: one key press on a remote control. */
export interface CommandInput {
  kind: 'command';
  min: number;
  max: number;
  /** The command of each key of the remote that the app shows, in reading order. */
  commands: Readonly<Record<string, number>>;
}

/** An event: a line of text. */
export interface TextInput {
  kind: 'text';
}

/** What a learner, a test script or a scene sets during a run. One with a `defaultValue` keeps its value. */
export type InputDefinition = RangeInput | BinaryInput | KeyInput | StepsInput | CommandInput | TextInput;

export const BUTTON_INPUT: BinaryInput = { kind: 'button', min: 0, max: 1, step: 1, defaultValue: 0 };
export const TOGGLE_INPUT: BinaryInput = { ...BUTTON_INPUT, kind: 'toggle' };
export const RATIO_INPUT: RangeInput = { kind: 'range', unit: 'ratio', min: 0, max: 1, step: 0.01, defaultValue: 0.5 };
export const TEMPERATURE_INPUT: RangeInput = {
  kind: 'range',
  unit: '°C',
  min: -40,
  max: 125,
  step: 1,
  defaultValue: 25,
};

interface OutputTypes {
  number: number;
  boolean: boolean;
  numbers: readonly number[];
  /** One mask for each digit: bit 0 is segment `a`, bit 7 the decimal point. */
  segments: readonly number[];
  /** One string for each row, with one character code for each cell. */
  text: readonly string[];
  /** One string of hex digits for each row. The highest bit of the first digit is the left pixel. */
  bitmap: readonly string[];
  /** For each row, pairs of an RGB565 colour and the number of pixels in a run of it. */
  picture: readonly (readonly number[])[];
  /** Eight row bytes for each module. */
  matrix: readonly (readonly number[])[];
  /** `rrggbb` for each pixel. */
  colors: readonly string[];
}

export type OutputValue = OutputTypes[keyof OutputTypes];

export interface OutputDefinition {
  kind: keyof OutputTypes;
  unit?: Unit;
  /** Set if only the drawing needs it, and goals and the command line leave it out. */
  isDetail?: boolean;
  /** A `tone` sounds at the value in Hz, and a `click` at each change of the value. */
  sound?: 'tone' | 'click';
}

export type PropDefinitions = Readonly<Record<string, PropDefinition>>;
export type InputDefinitions = Readonly<Record<string, InputDefinition>>;
export type OutputDefinitions = Readonly<Record<string, OutputDefinition>>;

export type PropValues<Props> = {
  -readonly [Name in keyof Props]: Props[Name] extends { choices: readonly (infer Choice)[] } ? Choice : number;
};

export type InputValues<Inputs> = {
  [
    Name in keyof Inputs as Inputs[Name] extends { defaultValue: InputValue } ? Name : never
  ]: Inputs[Name] extends KeyInput ? string : number;
};

export type OutputValues<Outputs extends OutputDefinitions> = {
  [Name in keyof Outputs]: OutputTypes[Outputs[Name]['kind']];
};

/** The values of any part's inputs, by name. */
export type PartInputs = Readonly<Record<string, InputValue>>;
export type PartOutputs = Readonly<Record<string, OutputValue>>;
