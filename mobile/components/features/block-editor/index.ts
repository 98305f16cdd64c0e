export { BlockEditor } from './BlockEditor';
export { BlockListing } from './BlockListing';
export { BlockProgramView } from './BlockProgramView';
export { BlockSchematicContext } from './blocks/block-parts';
export { BlockPreview } from './blocks/BlockPreview';
export { BlockTrayEditor } from './BlockTrayEditor';
export { GeneratedCodeView } from './GeneratedCodeView';
export type { RunningBlockSource } from './program/follow-running-block';
export { listBlockLines, type BlockLine } from './program/block-outline';
