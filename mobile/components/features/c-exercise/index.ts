export { Exercise } from './Exercise';
export { OutputBoxes } from './OutputBoxes';
