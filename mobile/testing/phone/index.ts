export * from './actions';
export { bleModule, emitNotification, radio } from './ble-module';
export { advanceTime, dispatchEvents, waitUntil } from './clock';
export * from './device';
export { getFrame } from './layout';
export { Touch } from './touch';
export { WINDOW_SIZE } from './view-tree';
