export { AboutSheet } from './about/AboutSheet';
export { CircuitEditor, type CircuitEditorHandle } from './CircuitEditor';
export { SearchField } from './palette/SearchField';
export { usePinText } from './usePinText';
