export { CircuitEditor, type CircuitEditorHandle } from './CircuitEditor';
export { usePinText } from './usePinText';
