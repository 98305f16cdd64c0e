export type { SimulationResult } from './result';
export { FILE_SUFFIX_PATTERN, simulateFile } from './simulate-file';
