export * from './connect';
export type { ConnectOptions, PinAssignment } from './planning/plan-connection';
export { tidySchematic } from './tidy';
export * from './connection-state';
