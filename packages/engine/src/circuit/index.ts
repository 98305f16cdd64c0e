export { describeComponent, describePin, getPinMarking } from './descriptions';
export * from './edits';
export * from './geometry';
export * from './leg-contacts';
export {
  buildNetlist,
  findLegHole,
  getNet,
  listConnectedPins,
  listTerminalPins,
  type Net,
  type Netlist,
} from './netlist';
export * from '../parts';
export { getPrintedColumn } from '../parts/breadboard';
export { formatPropValue, parsePropValue } from './prop-values';
export * from './resistance';
export * from './schematic';
export { isKnownPin, validateSchematic } from './validation';
export * from './board-wiring';
export { CircuitProbe } from './solver/circuit-probe';
export { CircuitSolver } from './solver/circuit-solver';
export { PinDrive } from './solver/pin-drive';
export { checkCircuit } from './checks/check-circuit';
export { estimateLedCurrents } from './checks/led-checks';
export { findMainPeer, getRequiredDirection, listUsedPins, type PinUse } from './checks/pin-usage';
export { explainInvertedScan, explainReverseCurrent } from './checks/polarity-checks';
export { createUnpoweredDiagnostic } from './checks/power-checks';
export { checkPinUsage, isReturnThroughInput } from './checks/usage-checks';
export { hasPeer } from './checks/wiring-queries';
export { listWiringFaults, type WiringFault } from './fault-injection';
export { mergeLocations, type FaultLocation } from './fault-path';
export { findCircuitFixes, getConnectivityKey, type CircuitFix } from './fixes/find-fixes';
