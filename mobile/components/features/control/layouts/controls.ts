import type { ControllerLayout } from '@blinkbench/contracts/records';

// These ids are the keys of stored bindings, and never change.
export const DIRECTION_IDS = ['up', 'down', 'left', 'right'] as const;
export const ACTION_IDS = ['buttonA', 'buttonB', 'buttonC', 'buttonD'] as const;
export const SLIDER_IDS = ['slider1', 'slider2'] as const;

export type DirectionId = (typeof DIRECTION_IDS)[number];
export type ActionId = (typeof ACTION_IDS)[number];
export type ButtonId = DirectionId | ActionId;
export type SliderId = (typeof SLIDER_IDS)[number];

/** The range of `analogWrite`. */
export const MAX_SLIDER_VALUE = 255;

export type Bindings = Pick<ControllerLayout, 'bindings' | 'releaseBindings'>;

// The buttons send lower case because B already means backward.
const DEFAULT_COMMANDS: Record<ButtonId | SliderId, string> = {
  up: 'F',
  down: 'B',
  left: 'L',
  right: 'R',
  buttonA: 'a',
  buttonB: 'b',
  buttonC: 'c',
  buttonD: 'd',
  slider1: 'S1',
  slider2: 'S2',
};

export const PRESET_IDS = ['standard', 'car'] as const;

export const PRESETS: Record<(typeof PRESET_IDS)[number], Bindings> = {
  standard: { bindings: DEFAULT_COMMANDS, releaseBindings: {} },
  car: { bindings: DEFAULT_COMMANDS, releaseBindings: { up: 'S', down: 'S', left: 'S', right: 'S' } },
};
