// What the schemas need. This entry imports neither the compiler nor the simulator, which the web app loads later.
export { MAX_FILE_COUNT, MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../c/syntax/limits';
export { findIncludedFile, isSketchFile, type SourceFile } from '../c/syntax/source-files';
export { COLOR_NAMES } from '../grading/display-image';
export { findInputError } from '../grading/scripted-input';
export { findSignalError } from '../grading/signal-target';
export { isPartSelector, isPinSelector } from '../grading/selectors';
export { listTestScenes } from '../grading/test-scene';
export { findBoardError } from '../robot/board';
export { GAME_BLOCK_TYPES } from '../robot/level';
