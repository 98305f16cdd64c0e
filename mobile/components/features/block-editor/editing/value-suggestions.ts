import {
  BLOCK_DEFINITIONS,
  createBlock,
  getSlotDefinition,
  isBlock,
  listSlotDefinitions,
  wrapValue,
  type Block,
  type BlockType,
  type SlotDefinition,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import { IO_PIN_NAMES } from '@blinkbench/engine/circuit';

import { listBlockSuggestions, type SuggestionContext } from './block-suggestions';
import { hasPartForRole } from './pin-suggestions';

const VALUE_CATEGORY_ORDER = ['variables', 'sensors', 'lights', 'pins', 'robot', 'math', 'serial', 'control'];

function getOutput(type: BlockType): string | undefined {
  const definition = BLOCK_DEFINITIONS[type];
  return definition.shape === 'value' ? definition.output : undefined;
}

function isMeaningfulOperand(value: SlotValue, { type }: Block): boolean {
  if (getOutput(type) === 'color' || BLOCK_DEFINITIONS[type].slots?.list) return false;
  if (type === 'join' || type === 'arithmetic') return true;
  if (!isBlock(value)) return type !== 'compare' || typeof value === 'number';
  const output = getOutput(value.type);
  if (type === 'logic' || type === 'not') return output === 'condition' || output === 'any';
  return output !== 'condition' || (type === 'compare' && BLOCK_DEFINITIONS[value.type].category === 'pins');
}

function wrapOperand(operand: SlotValue, wrapper: Block): Block | null {
  return isMeaningfulOperand(operand, wrapper) ? wrapValue(operand, wrapper) : null;
}

/** A fixed pin or a colour is stored as text, and an expression needs its number. */
function convertToOperand(value: SlotValue, slot: SlotDefinition): SlotValue {
  if (slot.kind === 'color' && typeof value === 'string') return Number.parseInt(value.slice(1), 16);
  return slot.kind === 'pin' && typeof value === 'string' ? IO_PIN_NAMES.indexOf(value) : value;
}

function fitMapRange(block: Block, slot: SlotDefinition): Block {
  if (block.type !== 'map' || slot.kind !== 'number' || slot.mapUpperBound === undefined) return block;
  return { ...block, slots: { ...block.slots, toHigh: slot.mapUpperBound } };
}

function isConditionSlot({ kind }: SlotDefinition): boolean {
  return kind === 'condition' || kind === 'level';
}

function fitsSlot(type: BlockType, slot: SlotDefinition): boolean {
  const output = getOutput(type);
  if (output === undefined) return false;
  if (slot.kind === 'color' || output === 'color') return output === slot.kind;
  return slot.kind === 'any' || output === 'any' || output === (isConditionSlot(slot) ? 'condition' : 'number');
}

export function hasValueSuggestions({ blockTypes }: SuggestionContext, slot: SlotDefinition): boolean {
  return blockTypes.some((type) => fitsSlot(type, slot));
}

/**
 * Returns what `block` becomes in a slot that holds `current`. It takes `current` as its operand where it can, so that an
 * expression grows without being rebuilt, and a number becomes a comparison where a condition is expected.
 */
export function adaptValueToSlot(
  block: Block,
  slot: SlotDefinition,
  current: SlotValue,
  { blockTypes }: Pick<SuggestionContext, 'blockTypes'>,
): Block {
  const value = fitMapRange(wrapOperand(convertToOperand(current, slot), block) ?? block, slot);
  const needsComparison = isConditionSlot(slot) && !fitsSlot(value.type, slot) && blockTypes.includes('compare');
  return (needsComparison && wrapValue(value, createBlock('compare'))) || value;
}

/** Like `adaptValueToSlot`, but a `block` that cannot wrap `current` becomes its operand: `map`, then `analogRead`. */
export function combineValueWithSlot(
  block: Block,
  slot: SlotDefinition,
  current: SlotValue,
  context: Pick<SuggestionContext, 'blockTypes'>,
): Block {
  const adaptedValue = adaptValueToSlot(block, slot, current, context);
  if (!isBlock(current) || wrapOperand(current, block)) return adaptedValue;
  const defaults = [slot, getSlotDefinition('arithmetic', 'left')].map(({ defaultValue }) => defaultValue);
  const hasLeftOperand = current.type === 'arithmetic' && defaults.every((value) => value !== current.slots?.left);
  if (hasLeftOperand) return { ...current, slots: { ...current.slots, right: block } };
  return wrapOperand(block, current) ?? adaptedValue;
}

/** Returns 0 for a block that fits `slot`, 1 if the circuit lacks the part that it reads, and 2 if it does not fit. */
function getSuggestionRank(type: BlockType, slot: SlotDefinition, { boardPins }: SuggestionContext): number {
  if (!fitsSlot(type, slot)) return 2;
  return Number(
    listSlotDefinitions(type).some(([, input]) => input.kind === 'pin' && !hasPartForRole(input.role, boardPins)),
  );
}

/** A colour is a number in C, but only a variable or a function is likely to hold one. */
function isOffered(type: BlockType, slot: SlotDefinition): boolean {
  return (
    slot.kind !== 'color' ||
    fitsSlot(type, slot) ||
    BLOCK_DEFINITIONS[type].category === 'variables' ||
    type === 'result'
  );
}

/** Returns the value blocks for a slot that holds `current`, the best fits first. */
export function listValueSuggestions(context: SuggestionContext, slot: SlotDefinition, current: SlotValue): Block[] {
  const valueTypes = VALUE_CATEGORY_ORDER.flatMap((category) =>
    context.blockTypes.filter(
      (type) => BLOCK_DEFINITIONS[type].shape === 'value' && BLOCK_DEFINITIONS[type].category === category,
    ),
  );
  const rankedTypes = [0, 1, 2].flatMap((rank) =>
    valueTypes.filter((type) => isOffered(type, slot) && getSuggestionRank(type, slot, context) === rank),
  );
  const currentVariable = isBlock(current) ? current.slots?.variable : undefined;
  return listBlockSuggestions(context, rankedTypes)
    .filter((block) => block.type !== 'variable' || block.slots?.variable !== currentVariable)
    .map((block) => adaptValueToSlot(block, slot, current, context));
}
