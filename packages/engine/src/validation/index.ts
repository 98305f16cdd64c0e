// What the schemas need. The web app loads the rest of the engine after its first screen, so no module that this entry
// reaches imports a value from the index of `blocks`, `c`, `circuit` or `simulation`.
export { validateBlockProgram } from '../blocks/validation';
export { MAX_FILE_COUNT, MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../c/syntax/limits';
export { findIncludedFile, isSketchFile, type SourceFile } from '../c/syntax/source-files';
export { CIRCUIT_FORMAT_VERSION, MAX_COMPONENT_COUNT, MAX_LABEL_LENGTH, ROTATIONS } from '../circuit/schematic';
export { validateSchematic } from '../circuit/validation';
export { COLOR_NAMES } from '../grading/display-image';
export { findInputError } from '../grading/scripted-input';
export { findSignalError } from '../grading/signal-target';
export { isPartSelector, isPinSelector } from '../grading/selectors';
export { listTestScenes } from '../grading/test-scene';
export { getPartDefinition, PART_TYPES, PROP_NAMES } from '../parts';
export { findBoardError } from '../robot/board';
export { GAME_BLOCK_TYPES } from '../robot/level';
