export * from './block-program';
export { assignBlockIds, createBlock } from './create-block';
export {
  BLOCK_DEFINITIONS,
  BLOCK_TYPES,
  getSlotDefinition,
  isLevelSlot,
  listSlotDefinitions,
  SKETCH_BLOCK_TYPES,
} from './definitions';
export {
  acceptsValueBlock,
  type BlockCategory,
  type NameKind,
  type PinRole,
  type PinSlotDefinition,
  type SlotDefinition,
} from './definitions/block-definition';
export * from './edits';
export * from './fixes';
export { generateSketch } from './generator/generate-sketch';
export { translateHelperComments } from './generator/helper-functions';
export * from './names';
export { formatBlockNotation } from './notation/format-notation';
export { BlockNotationError } from './notation/line-scanner';
export { parseBlockNotation } from './notation/parse-notation';
export * from './source-map';
export {
  countStatements,
  findBlock,
  findBlockPath,
  findRoot,
  findStatementPosition,
  getBodyEnd,
  getSlot,
  getTextSlot,
  listBlocks,
  listInsertionPoints,
  transformProgram,
  type InsertionPoint,
  type SlotReference,
} from './tree';
export { validateBlockProgram } from './validation';
