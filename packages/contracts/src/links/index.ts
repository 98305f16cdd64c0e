export * from './circuit-link';
