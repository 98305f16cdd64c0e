export * from './block-program';
export { assignBlockIds, createBlock } from './create-block';
export {
  BLOCK_DEFINITIONS,
  BLOCK_TYPES,
  getSlotDefinition,
  isLevelSlot,
  listBlockParts,
  listBlockSlots,
  listSketchBlockTypes,
  listSlotDefinitions,
} from './definitions';
export {
  acceptsValueBlock,
  type BlockCategory,
  type NameKind,
  type PinRole,
  type PinSlotDefinition,
  type SlotDefinition,
} from './definitions/block-definition';
export { decodePicture } from './definitions/parts/led-displays';
export * from './edits';
export * from './fixes';
export { generateSketch } from './generator/generate-sketch';
export { translateHelperComments } from './generator/helper-functions';
export { explainListFault } from './list-faults';
export * from './names';
export { formatBlockNotation } from './notation/format-notation';
export { BlockNotationError } from './notation/line-scanner';
export { parseBlockNotation } from './notation/parse-notation';
export { setParameters } from './parameters';
export * from './source-map';
export {
  ARGUMENT_SLOT_NAMES,
  countStatements,
  findBlock,
  findBlockPath,
  findRoot,
  findStatementPosition,
  getBodyEnd,
  getSlot,
  getTextSlot,
  hasPartBlocks,
  listBlocks,
  listInsertionPoints,
  listNames,
  listParameters,
  PARAMETER_SLOT_NAMES,
  transformProgram,
  type InsertionPoint,
  type SlotReference,
} from './tree';
export { validateBlockProgram } from './validation';
