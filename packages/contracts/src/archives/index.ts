export * from './sketch-export';
export * from './sketch-import';
export * from './zip';
export * from './import-error';
export * from './project-grouping';
export * from './project-import';
export { isWokwiDiagram } from './wokwi-diagram';
