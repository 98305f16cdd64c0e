export { convertDiagram, type Conversion } from './convert-diagram';
export type { WokwiDiagram } from './diagram';
export type { SchematicRepair } from './repair-schematic';
