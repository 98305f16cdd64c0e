import type { Component } from '../../circuit';
import type { Block, BlockType } from '../block-program';
import { listSlotBlocks } from '../tree';
import type { BlockCategory, BlockDefinition, SlotDefinition } from './block-definition';
import { CONTROL_BLOCKS } from './control';
import { FUNCTION_BLOCKS } from './functions';
import { LIST_BLOCKS } from './lists';
import { MATH_BLOCKS } from './math';
import { PART_CONTROL_BLOCKS } from './parts/controls';
import { LED_DISPLAY_BLOCKS } from './parts/led-displays';
import { LIGHT_BLOCKS } from './parts/lights';
import { MOTOR_BLOCKS } from './parts/motors';
import { SCREEN_BLOCKS } from './parts/screens';
import { SENSOR_BLOCKS } from './parts/sensors';
import { PIN_BLOCKS } from './pins';
import { ROBOT_BLOCKS } from './robot';
import { SERIAL_BLOCKS } from './serial';
import { SERVO_BLOCKS } from './servo';
import { VARIABLE_BLOCKS } from './variables';

type CategorizedDefinitions<Type extends BlockType> = Record<Type, BlockDefinition & { category: BlockCategory }>;

function assignCategory<Type extends BlockType>(
  category: BlockCategory,
  definitions: Record<Type, BlockDefinition>,
): CategorizedDefinitions<Type> {
  const entries = Object.entries<BlockDefinition>(definitions).map(([type, definition]) => [
    type,
    { ...definition, category },
  ]);
  return Object.fromEntries(entries) as CategorizedDefinitions<Type>;
}

export const BLOCK_DEFINITIONS: CategorizedDefinitions<BlockType> = {
  ...assignCategory('control', { ...CONTROL_BLOCKS, ...FUNCTION_BLOCKS }),
  ...assignCategory('pins', PIN_BLOCKS),
  ...assignCategory('math', MATH_BLOCKS),
  ...assignCategory('variables', { ...VARIABLE_BLOCKS, ...LIST_BLOCKS }),
  ...assignCategory('serial', SERIAL_BLOCKS),
  ...assignCategory('servo', SERVO_BLOCKS),
  ...assignCategory('displays', { ...SCREEN_BLOCKS, ...LED_DISPLAY_BLOCKS }),
  ...assignCategory('lights', LIGHT_BLOCKS),
  ...assignCategory('motors', MOTOR_BLOCKS),
  ...assignCategory('sensors', { ...PART_CONTROL_BLOCKS, ...SENSOR_BLOCKS }),
  ...assignCategory('robot', ROBOT_BLOCKS),
};

export const BLOCK_TYPES = Object.keys(BLOCK_DEFINITIONS) as BlockType[];

/** Returns the blocks for a circuit's program: the general ones, and those for its `components`. */
export function listSketchBlockTypes(components: readonly Component[] = []): BlockType[] {
  return BLOCK_TYPES.filter((type) => {
    const { category, partTypes } = BLOCK_DEFINITIONS[type];
    return category !== 'robot' && (!partTypes || listBlockParts(type, components).length > 0);
  });
}

/** Returns the components that a block of `type` can name. */
export function listBlockParts(type: BlockType, components: readonly Component[] = []): Component[] {
  return components.filter((component) => BLOCK_DEFINITIONS[type].partTypes?.includes(component.type));
}

type SlotEntry = readonly [slotName: string, slot: SlotDefinition];

const SLOT_ENTRIES_BY_TYPE = new Map<unknown, readonly SlotEntry[]>(
  BLOCK_TYPES.map((type) => [type, Object.entries(BLOCK_DEFINITIONS[type].slots ?? {})]),
);

export function isBlockType(value: unknown): value is BlockType {
  return SLOT_ENTRIES_BY_TYPE.has(value);
}

export function listSlotDefinitions(type: BlockType): readonly SlotEntry[] {
  return SLOT_ENTRIES_BY_TYPE.get(type) ?? [];
}

/** Omits the optional slots that `block` lacks. */
export function listBlockSlots(block: Block): SlotEntry[] {
  return listSlotDefinitions(block.type).filter(([slotName]) => block.slots?.[slotName] !== undefined);
}

export function getSlotDefinition(type: BlockType, slotName: string): SlotDefinition {
  const slot = BLOCK_DEFINITIONS[type].slots?.[slotName];
  if (!slot) throw new RangeError(`slotName must be a slot of ${type}, received "${slotName}"`);
  return slot;
}

export function isDigitalRead(block: Block): boolean {
  return block.type === 'digitalRead' || block.type === 'digitalReadPullup';
}

/** Whether true and false read as HIGH and LOW in this slot. */
export function isLevelSlot(block: Block, slotName: string): boolean {
  if (block.type === 'compare') return listSlotBlocks(block).some(isDigitalRead);
  return getSlotDefinition(block.type, slotName).kind === 'level';
}
