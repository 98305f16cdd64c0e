export * from './part-proposal';
export { proposeParts } from './propose-parts';
