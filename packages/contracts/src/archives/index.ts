export * from './sketch-export';
export * from './sketch-import';
export * from './zip';
