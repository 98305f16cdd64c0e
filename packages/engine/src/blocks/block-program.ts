import type { ControlBlockType } from './definitions/control';
import type { FunctionBlockType } from './definitions/functions';
import type { ListBlockType } from './definitions/lists';
import type { MathBlockType } from './definitions/math';
import type { PartControlBlockType } from './definitions/parts/controls';
import type { LedDisplayBlockType } from './definitions/parts/led-displays';
import type { LightBlockType } from './definitions/parts/lights';
import type { MotorBlockType } from './definitions/parts/motors';
import type { ScreenBlockType } from './definitions/parts/screens';
import type { SensorBlockType } from './definitions/parts/sensors';
import type { PinBlockType } from './definitions/pins';
import type { RobotBlockType } from './definitions/robot';
import type { SerialBlockType } from './definitions/serial';
import type { ServoBlockType } from './definitions/servo';
import type { VariableBlockType } from './definitions/variables';

export const BLOCKS_FORMAT_VERSION = 1;
/** Marks a program with lists or parameters, which a reader of version 1 would drop. */
export const EXTENDED_FORMAT_VERSION = 2;

export const MAX_BLOCK_COUNT = 2000;
/** Blocks inside blocks, statements and values together. The generated C stays within the compiler's nesting limit. */
export const MAX_BLOCK_DEPTH = 32;
export const MAX_VARIABLE_COUNT = 100;
/** Every list reserves the memory of this many items. */
export const MAX_LIST_LENGTH = 40;
export const MAX_NAME_LENGTH = 30;
export const MAX_TEXT_LENGTH = 200;
/** The largest magnitude of a number literal: an Uno's `long`. */
export const MAX_NUMBER_MAGNITUDE = 2147483647;

export type BlockType =
  | ControlBlockType
  | PinBlockType
  | MathBlockType
  | VariableBlockType
  | SerialBlockType
  | ServoBlockType
  | RobotBlockType
  | FunctionBlockType
  | ListBlockType
  | ScreenBlockType
  | LedDisplayBlockType
  | LightBlockType
  | MotorBlockType
  | PartControlBlockType
  | SensorBlockType;

/** A number, true/false (also HIGH/LOW), or a string: text, a pin name, an operator, a name, a part's id, a colour or a picture. */
export type Literal = number | string | boolean;
export type SlotValue = Literal | Block;

export interface Block {
  /** Unique within the program. */
  id: string;
  type: BlockType;
  slots?: Record<string, SlotValue>;
  /** The statements inside a C-shaped block. */
  body?: Block[];
  /** An `if` block's `elseIf` blocks, then at most one `else`. */
  branches?: Block[];
}

/** The stored block tree: a circuit's `program.blocks`. */
export interface BlockProgram {
  formatVersion: typeof BLOCKS_FORMAT_VERSION | typeof EXTENDED_FORMAT_VERSION;
  variables: string[];
  lists?: string[];
  /** At most one `setup` and one `loop`, and any number of `function` blocks. */
  roots: Block[];
}

export const EMPTY_BLOCK_PROGRAM: BlockProgram = { formatVersion: BLOCKS_FORMAT_VERSION, variables: [], roots: [] };

export function isBlock(value: SlotValue | undefined): value is Block {
  return typeof value === 'object';
}
