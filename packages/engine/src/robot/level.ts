import type { BlockType } from '../blocks';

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
