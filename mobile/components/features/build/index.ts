export { BuildScreen } from './BuildScreen';
export { CircuitScreen } from './CircuitScreen';
export { SharedCircuitScreen } from './SharedCircuitScreen';
