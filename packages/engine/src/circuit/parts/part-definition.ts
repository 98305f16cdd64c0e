import type { ComponentProps } from '../schematic';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The value that a learner or a test script sets during a run. */
export interface PartInput {
  min: number;
  max: number;
  step: number;
  defaultValue: number;
}

interface TwoTerminalElement {
  fromPin: string;
  toPin: string;
}

export interface ResistorElement extends TwoTerminalElement {
  kind: 'resistor';
  /** Defaults to the component's `resistanceOhms` prop. */
  resistanceOhms?: number;
  /** The fraction of the resistance that is in circuit at `inputValue`. */
  getFraction?: (inputValue: number) => number;
}

/** Closed while the part's input is at least 0.5. */
export interface SwitchElement extends TwoTerminalElement {
  kind: 'switch';
}

/** Conducts from `fromPin` to `toPin`. */
export interface DiodeElement extends TwoTerminalElement {
  kind: 'diode';
  forwardVoltage: number;
  resistanceOhms: number;
}

/** The idle load of an active part, from its supply pin (`fromPin`) to its ground pin (`toPin`). */
export interface LoadElement extends TwoTerminalElement {
  kind: 'load';
  resistanceOhms: number;
}

/** An ideal voltage at `toPin` while the part is powered. Its current comes from the supply pin, `fromPin`. */
export interface OutputElement extends TwoTerminalElement {
  kind: 'output';
  /** Volts above the part's ground pin. `isHigh` is undefined until the simulation sets a digital level. */
  getVoltage: (supplyVoltage: number, inputValue: number, isHigh: boolean | undefined) => number;
}

export type Element = ResistorElement | SwitchElement | DiodeElement | LoadElement | OutputElement;

export interface PartDefinition extends Size {
  /** The start of generated component ids. */
  idPrefix: string;
  /** Pin positions in the unrotated drawing. */
  pins: Record<string, Point>;
  /** Positions of animated details in the unrotated drawing. */
  anchors: Record<string, Point>;
  defaultProps: ComponentProps;
  /** Whether the pins plug into a breadboard. */
  hasLegs: boolean;
  /** Groups of pins that are always connected inside the part. */
  joinedPins: string[][];
  /** Pins that are ideal sources, with their voltage. */
  supplyVoltages: Record<string, number>;
  elements: Element[];
  input?: PartInput;
}

type RequiredFields = 'idPrefix' | 'width' | 'height' | 'pins';

export function definePart(fields: Pick<PartDefinition, RequiredFields> & Partial<PartDefinition>): PartDefinition {
  return { anchors: {}, defaultProps: {}, hasLegs: true, joinedPins: [], supplyVoltages: {}, elements: [], ...fields };
}
