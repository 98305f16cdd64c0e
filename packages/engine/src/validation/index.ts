// What the schemas need. This entry imports neither the compiler nor the simulator, which the web app loads later.
export { MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../c/syntax/limits';
export { isPartSelector, isPinSelector } from '../grading/selectors';
export { findBoardError } from '../robot/board';
export { GAME_BLOCK_TYPES } from '../robot/level';
