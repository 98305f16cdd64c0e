export * from './clipboard-edits';
export * from './component-edits';
export type { EditResult } from './edit-result';
export * from './wire-edits';
