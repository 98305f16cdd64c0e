export * from './block-program';
export * from './source-map';
