import {
  getSlot,
  getSlotDefinition,
  isBlock,
  isLevelSlot,
  listBlockSlots,
  type Block,
  type BlockType,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import type { TFunction } from 'i18next';

import { formatPwmPin } from '../editing/pin-suggestions';

import { describeBlockPart } from './block-parts';

export type LabelPart = { text: string } | { slotName: string };

const OPERATOR_SYMBOLS: Record<string, string> = {
  '+': '+',
  '-': '−',
  '*': '×',
  '/': '÷',
  '%': '%',
  '<': '<',
  '>': '>',
  '==': '=',
  '<=': '≤',
  '>=': '≥',
  '!=': '≠',
};

export const NAMED_COLORS: Partial<Record<string, string>> = {
  '#ff0000': 'red',
  '#ff8000': 'orange',
  '#ffff00': 'yellow',
  '#80ff00': 'lime',
  '#00ff00': 'green',
  '#00ffff': 'cyan',
  '#0000ff': 'blue',
  '#8000ff': 'purple',
  '#ff00ff': 'magenta',
  '#ff6080': 'pink',
  '#ffffff': 'white',
  '#000000': 'off',
};

export const NAMED_PICTURES: Partial<Record<string, string>> = {
  '0066ffff7e3c1800': 'heart',
  '3c42a581a599423c': 'smile',
  '3c42a58199a5423c': 'frown',
  '183c7edb18181818': 'arrow',
  c3663c18183c66c3: 'cross',
  '0000000000000000': 'blank',
};

export function describeColor(color: string, t: TFunction): string {
  return color in NAMED_COLORS ? t(`blockEditor:colors.${NAMED_COLORS[color]}`) : color;
}

const phrasesByTranslator = new WeakMap<TFunction, Partial<Record<BlockType, LabelPart[][]>>>();

function parsePhrase(phrase: string): LabelPart[] {
  return phrase
    .split(/(\{\w+\})/)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map((part) => (part.startsWith('{') ? { slotName: part.slice(1, -1) } : { text: part }));
}

/** Splits a block's translated label at each `|`, where it wraps first, and each of those phrases at its `{slot}`s. */
export function getLabelPhrases(block: Block, t: TFunction): LabelPart[][] {
  const phrasesByType = phrasesByTranslator.get(t) ?? {};
  phrasesByTranslator.set(t, phrasesByType);
  const { type } = block;
  const phrases = (phrasesByType[type] ??= t(`blockEditor:labels.${type}`).split('|').map(parsePhrase));
  if (block.slots?.function === undefined) return phrases;
  const optionalParts = listBlockSlots(block).flatMap(([slotName, slot]) => (slot.isOptional ? { slotName } : []));
  return [[...phrases.flat(), ...optionalParts]];
}

/** Returns the text that a slot of `block` shows for `value`, which defaults to the one that it holds. */
export function describeSlotValue(
  block: Block,
  slotName: string,
  t: TFunction,
  value: SlotValue = getSlot(block, slotName),
  schematic?: Schematic,
): string {
  if (isBlock(value)) return describeBlock(value, t, schematic);
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') {
    if (isLevelSlot(block, slotName)) return value ? 'HIGH' : 'LOW';
    return t(`blockEditor:options.${value}`);
  }
  const slot = getSlotDefinition(block.type, slotName);
  if (slot.kind === 'part') return describeBlockPart(block, value, t, schematic);
  if (slot.kind === 'color') return describeColor(value, t);
  if (slot.kind === 'picture') return t(`blockEditor:pictures.${NAMED_PICTURES[value] ?? 'drawn'}`);
  if (slot.kind === 'option' && slot.group) return t(`parts:${slot.group}.${value}`);
  if (slot.kind === 'option') return OPERATOR_SYMBOLS[value] ?? t(`blockEditor:options.${value}`);
  if (slot.kind === 'pin' && slot.role === 'pwmOutput') return formatPwmPin(value);
  return slot.kind === 'any' ? `"${value}"` : value;
}

/** Returns a block as it reads, such as "digitalWrite 13 HIGH". Without `schematic`, a part has its default name. */
export function describeBlock(block: Block, t: TFunction, schematic?: Schematic): string {
  return getLabelPhrases(block, t)
    .flat()
    .map((part) =>
      'text' in part ? part.text : describeSlotValue(block, part.slotName, t, getSlot(block, part.slotName), schematic),
    )
    .join(' ');
}
