import type { BlockType, SlotValue } from '../blocks';
import { createBlock } from '../blocks/create-block';
import { listBlocks } from '../blocks/tree';

/** The blocks that a level may offer. They have no variables, which the detection of endless loops relies on. */
export const GAME_BLOCK_TYPES = [
  'forward',
  'turnLeft',
  'turnRight',
  'collect',
  'repeat',
  'while',
  'if',
  'else',
  'not',
  'path',
  'atGoal',
  'onItem',
] as const satisfies BlockType[];

const REPEAT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const CONDITIONS = [
  ...['left', 'right', 'ahead'].map((direction) => createBlock('path', { direction })),
  createBlock('onItem'),
  createBlock('not', { condition: createBlock('atGoal') }),
  createBlock('not', { condition: createBlock('onItem') }),
];

/** Returns the values that a learner can give to a game block's slot, in a level that offers `blockTypes`. */
export function listSlotChoices(slotName: string, blockTypes: readonly BlockType[]): SlotValue[] {
  if (slotName === 'times') return REPEAT_COUNTS;
  return CONDITIONS.filter((condition) => listBlocks([condition]).every(({ type }) => blockTypes.includes(type)));
}

/** The highest cost, in blocks or in time, that earns each rating. */
export interface StarLimits {
  threeStars: number;
  twoStars: number;
  oneStar: number;
}

/** Returns the stars of a winning program whose `cost` is in the unit of `limits`. */
export function getStarCount(limits: StarLimits, cost: number): number {
  if (cost <= limits.threeStars) return 3;
  return cost <= limits.twoStars ? 2 : 1;
}
