import { BLOCK_DEFINITIONS, getSlot, getTextSlot, type Block, type BlockType } from '../../blocks';
import { findComponent, readStateValue } from '../../circuit';
import type { Message } from '../../diagnostics';
import { createStepMessage, findSlotText, type StepTransition } from './step-transition';

/** The blocks that send one value to their part: the slot that holds it, and the message that states it. */
const VALUE_MESSAGES: Partial<Record<BlockType, [slotName: string, messageName: string]>> = {
  motorSpeed: ['speed', 'speed'],
  stepperMove: ['steps', 'steps'],
  stepperSpeed: ['rpm', 'rpm'],
  digitShow: ['digit', 'number'],
  numberShow: ['value', 'number'],
  barShow: ['bars', 'number'],
  registerWrite: ['value', 'number'],
};

export function isPartBlock({ type }: Block): boolean {
  return BLOCK_DEFINITIONS[type].partTypes !== undefined;
}

/** Explains a statement that names a part. */
export function explainPartBlock(block: Block, { board, before, after }: StepTransition): Message | null {
  const part = findComponent(board.context.plan.schematic, getTextSlot(block, 'part'));
  if (!part) return null;
  const params = { partType: part.type, label: part.label ? ` (${part.label})` : '' };
  switch (part.type) {
    case 'i2cLcd':
    case 'characterLcd': {
      const rows = [readStateValue(after.parts[part.id], 'lines')].flat();
      const text = rows.flatMap((row) => String(row).trim() || []).join(' / ');
      return createStepMessage(text ? 'part.text' : 'part.blank', { text });
    }
    case 'oledDisplay':
    case 'pixelStrip':
      return createStepMessage(`part.${part.type}`, params);
    case 'relayModule':
      return createStepMessage(`part.${getTextSlot(block, 'state')}`, params);
    default: {
      const [slotName, messageName] = VALUE_MESSAGES[block.type] ?? [];
      const value = slotName && findSlotText(before, getSlot(block, slotName));
      return value
        ? createStepMessage(`part.${messageName}`, { ...params, value })
        : createStepMessage('part.updated', params);
    }
  }
}
