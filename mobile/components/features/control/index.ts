export { ControllerPane } from './ControllerPane';
export { ControlScreen } from './ControlScreen';
export type { LineChannel } from './log/line-log';
export { CONTROL_PREFERENCES } from './preferences';
