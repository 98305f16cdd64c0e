export { CircuitEditor, type CircuitEditorHandle } from './CircuitEditor';
export { capitalizeText, usePinText } from './usePinText';
