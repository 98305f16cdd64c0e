import { createBlock, listBlocks, type BlockType, type SlotValue } from '../blocks';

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

/** The most statement blocks that earn each rating. The editor accepts no more than `oneStar`. */
export interface BlockLimits {
  threeStars: number;
  twoStars: number;
  oneStar: number;
}

/** Returns the stars of a winning program with `blockCount` statement blocks. */
export function getStarCount(limits: BlockLimits, blockCount: number): number {
  if (blockCount <= limits.threeStars) return 3;
  return blockCount <= limits.twoStars ? 2 : 1;
}
