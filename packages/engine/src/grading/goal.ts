import type { PartType } from '../circuit';
import type { SceneSetup, SceneType } from '../scenes';
import type { ColorName } from './display-image';

/** A value, matched within the tolerance of its quantity, or an inclusive `[min, max]` range. */
export type Quantity = number | [min: number, max: number];

/** `text`, `number` and `pixels` may be anywhere on the display. `color` is that of every selected pixel. */
export type DisplayLevel = { text: string } | { number: Quantity } | { color: ColorName } | { pixels: string[] };

/** A quantity is in the unit of the output, in percent for brightness, and in lit cells for a display. */
export type Level = 'on' | 'off' | Quantity | DisplayLevel;

/** `TYPE[.VARIANT][@PIN][#N]`, such as `led.red`, `led@13` or `pushButton#2`. See `parsePartSelector`. */
export type PartSelector = string;

/** A part selector with an optional `:PIN`, such as `led:anode`, `uno:13` or `uno:GND`. */
export type PinSelector = string;

export interface PartTest {
  type: 'part';
  part: PartSelector;
  /** The minimum. Defaults to 1. */
  count?: number;
  onBreadboard?: boolean;
  resistanceOhms?: Quantity;
}

export interface ConnectionTest {
  type: 'connection';
  from: PinSelector;
  to: PinSelector;
  /** By default the path may or may not pass through resistors. */
  through?: 'wire' | 'resistor';
}

/** Each entry is `loop`, `variable`, `function`, or a C keyword or identifier such as `if` or `millis`. */
export interface CodeRequirements {
  uses?: string[];
  avoids?: string[];
}

export interface CodeTest extends CodeRequirements {
  type: 'code';
}

export interface PartInput {
  part: PartSelector;
  /** Defaults to the part's first input. */
  input?: string;
  value: number | string;
}

interface SceneInput {
  scene: SceneType;
  input: string;
  value: number;
}

export type ScriptedInput = { atMs: number } & (PartInput | SceneInput | { serial: string });

export interface SequenceItem {
  is: Level;
  forMs?: Quantity;
}

export type SignalCondition =
  | { becomes: Level }
  | { stays: Level }
  | { blinksEveryMs: Quantity; onMs?: Quantity }
  | { pulseCount: Quantity }
  | { sequence: SequenceItem[] }
  | { ramps: 'up' | 'down' }
  | { pausesVaryByMs: number };

export type TextCondition =
  | { prints: string[] }
  | { neverPrints: string }
  | { printsNumbers: Quantity[] }
  | { lastNumber: Quantity }
  | { lineCount: Quantity };

export interface TimeWindow {
  fromMs: number;
  toMs: number;
}

export interface SignalSelection extends TimeWindow {
  /** A part, one of its LEDs such as `rgbLed:red`, a board pin such as `uno:13`, or a scene such as `rover`. */
  of: PinSelector;
  /** The name of an output. Defaults to the part's first. */
  measure?: string;
  /** Each of these selects a region of a display, counted from 0. */
  row?: number;
  pixel?: number;
  area?: [x: number, y: number, width: number, height: number];
}

export type SignalExpectation = SignalSelection & SignalCondition;

export type TextExpectation = TimeWindow & TextCondition & { port: 'serial' | 'bluetooth' };

export type Expectation = SignalExpectation | TextExpectation;

export interface BehaviorTest {
  type: 'behavior';
  inputs?: ScriptedInput[];
  expect: Expectation[];
  /** Where the rover drives. */
  arena?: SceneSetup['arena'];
  /** `expect` with the texts of each other language. Meeting any of them passes the test. */
  translations?: Expectation[][];
  /** The inputs and expectations repeat with this period. */
  roundMs?: number;
  /** Defaults to 2. */
  roundCount?: number;
}

/** Holds when a run raises no error and no warning. */
export interface SafetyTest {
  type: 'safety';
  inputs?: ScriptedInput[];
}

/** Holds when the circuit has no part of another type. */
export interface AllowedPartsTest {
  type: 'allowedParts';
  partTypes: readonly PartType[];
}

export type GoalTest = PartTest | AllowedPartsTest | ConnectionTest | CodeTest | BehaviorTest | SafetyTest;
