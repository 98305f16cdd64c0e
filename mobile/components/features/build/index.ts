export { BuildScreen } from './BuildScreen';
export { CircuitScreen } from './CircuitScreen';
