export * from './arbitraries';
export * from './build-schematic';
