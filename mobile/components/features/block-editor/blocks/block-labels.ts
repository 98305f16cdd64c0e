import {
  getSlot,
  getSlotDefinition,
  isBlock,
  isLevelSlot,
  type Block,
  type BlockType,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import type { TFunction } from 'i18next';

import { formatPwmPin } from '../editing/pin-suggestions';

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

const phrasesByTranslator = new WeakMap<TFunction, Partial<Record<BlockType, LabelPart[][]>>>();

function parsePhrase(phrase: string): LabelPart[] {
  return phrase
    .split(/(\{\w+\})/)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map((part) => (part.startsWith('{') ? { slotName: part.slice(1, -1) } : { text: part }));
}

/** Splits a block's translated label at each `|`, where it wraps first, and each of those phrases at its `{slot}`s. */
export function getLabelPhrases(type: BlockType, t: TFunction): LabelPart[][] {
  const phrasesByType = phrasesByTranslator.get(t) ?? {};
  phrasesByTranslator.set(t, phrasesByType);
  return (phrasesByType[type] ??= t(`blockEditor:labels.${type}`).split('|').map(parsePhrase));
}

/** Returns the text that a slot of `block` shows for `value`, which defaults to the one that it holds. */
export function describeSlotValue(
  block: Block,
  slotName: string,
  t: TFunction,
  value: SlotValue = getSlot(block, slotName),
): string {
  if (isBlock(value)) return describeBlock(value, t);
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') {
    if (isLevelSlot(block, slotName)) return value ? 'HIGH' : 'LOW';
    return t(`blockEditor:options.${value}`);
  }
  const slot = getSlotDefinition(block.type, slotName);
  if (slot.kind === 'option') return OPERATOR_SYMBOLS[value] ?? t(`blockEditor:options.${value}`);
  if (slot.kind === 'pin' && slot.role === 'pwmOutput') return formatPwmPin(value);
  return slot.kind === 'any' ? `"${value}"` : value;
}

/** Returns a block as it reads, such as "digitalWrite 13 HIGH". */
export function describeBlock(block: Block, t: TFunction): string {
  return getLabelPhrases(block.type, t)
    .flat()
    .map((part) => ('text' in part ? part.text : describeSlotValue(block, part.slotName, t)))
    .join(' ');
}
