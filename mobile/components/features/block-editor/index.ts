export { BlockEditor } from './BlockEditor';
export { BlockListing } from './BlockListing';
export { BlockProgramView } from './BlockProgramView';
export type { RunningBlockSource } from './blocks/block-view.store';
export { BlockTrayEditor } from './BlockTrayEditor';
export { GeneratedCodeView } from './GeneratedCodeView';
