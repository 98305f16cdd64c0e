export * from './schematic';
