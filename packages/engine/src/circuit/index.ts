export { describeComponent, describePin } from './descriptions';
export * from './edits';
export * from './geometry';
export * from './leg-contacts';
export { buildNetlist, getNet, listConnectedPins, type Net, type Netlist } from './netlist';
export * from './parts';
export * from './resistance';
export * from './schematic';
export { isKnownPin, validateSchematic } from './validation';
