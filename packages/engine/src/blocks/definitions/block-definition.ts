import type { PartType } from '../../circuit';
import type { Block, BlockType, Literal } from '../block-program';
import type { Expression } from '../generator/expression';
import type { SketchWriter } from '../generator/sketch-writer';

export type BlockCategory =
  | 'control'
  | 'pins'
  | 'math'
  | 'variables'
  | 'serial'
  | 'servo'
  | 'displays'
  | 'lights'
  | 'motors'
  | 'sensors'
  | 'robot';

/** What a block does with a pin, which decides the pins that suit it. */
export type PinRole =
  | 'digitalOutput'
  | 'pwmOutput'
  | 'tone'
  | 'servo'
  | 'trigger'
  | 'digitalInput'
  | 'analogInput'
  | 'temperature'
  | 'echo';

export const NAME_KINDS = ['variable', 'list', 'function'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

/** A slot that holds a literal of its kind, or any value block. */
export interface ValueSlotDefinition {
  kind: 'number' | 'condition' | 'level' | 'color' | 'any';
  defaultValue: Literal;
  /** Common numbers, which the editor offers in one tap. */
  presets?: number[];
  /** The upper output bound that a new `map` block gets in this slot. */
  mapUpperBound?: number;
}

export interface PinSlotDefinition {
  kind: 'pin';
  defaultValue: string;
  role: PinRole;
  /** Whether a value block may compute the pin number. */
  isComputable?: boolean;
}

export interface OptionSlotDefinition {
  kind: 'option';
  defaultValue: string;
  options: string[];
  /** The group of the options' texts, if they have one of their own. */
  group?: string;
}

export interface NameSlotDefinition {
  kind: NameKind;
  defaultValue: '';
}

/** A component's id, or the 8 × 8 dots of a picture as 16 hex digits. */
interface FixedSlotDefinition {
  kind: 'part' | 'picture';
  defaultValue: string;
}

export type SlotDefinition = (
  ValueSlotDefinition | PinSlotDefinition | OptionSlotDefinition | NameSlotDefinition | FixedSlotDefinition
) & {
  /** A parameter or an argument, which a block may lack. */
  isOptional?: boolean;
};

interface CommonDefinition {
  /** In the order of the notation's arguments. */
  slots?: Record<string, SlotDefinition>;
  hasBody?: boolean;
  /** The block is in the palette while the circuit has one of these. */
  partTypes?: readonly PartType[];
  /** Whether running it lets time pass. */
  isWait?: boolean;
}

export interface RootDefinition extends CommonDefinition {
  shape: 'root';
}

export interface StatementDefinition extends CommonDefinition {
  shape: 'statement' | 'branch';
  generate(block: Block, writer: SketchWriter): void;
}

export interface ValueDefinition extends CommonDefinition {
  shape: 'value';
  /** The kind of slot that it suits best. Any value converts to any kind. */
  output: 'number' | 'condition' | 'text' | 'color' | 'any';
  generate(block: Block, writer: SketchWriter): Expression;
}

export type BlockDefinition = RootDefinition | StatementDefinition | ValueDefinition;
export type BlockShape = BlockDefinition['shape'];

/** A category's blocks, in the order of the palette. */
export type CategoryDefinitions<Type extends BlockType> = Record<Type, BlockDefinition>;

export const VARIABLE_SLOT: NameSlotDefinition = { kind: 'variable', defaultValue: '' };
export const CONDITION_SLOT: ValueSlotDefinition = { kind: 'condition', defaultValue: true };

export function defineNumberSlot(defaultValue: number, presets?: number[]): ValueSlotDefinition {
  return { kind: 'number', defaultValue, presets };
}

export function defineAnySlot(defaultValue: Literal): ValueSlotDefinition {
  return { kind: 'any', defaultValue };
}

export function defineOptionSlot(...options: string[]): OptionSlotDefinition {
  return { kind: 'option', defaultValue: options[0], options };
}

export function acceptsValueBlock(slot: SlotDefinition): boolean {
  if (slot.kind === 'pin') return slot.isComputable === true;
  return ['number', 'condition', 'level', 'color', 'any'].includes(slot.kind);
}
