export { CircuitEditor, type CircuitEditorHandle } from './CircuitEditor';
