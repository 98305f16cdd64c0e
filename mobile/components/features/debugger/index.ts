export { DebugToolsButton } from './DebugToolsButton';
export { Plotter } from './Plotter';
export { RunningSketch } from './RunningSketch';
export { StepPanel } from './StepPanel';
export { useInstruments, type Instruments } from './useInstruments';
export { useProbe } from './useProbe';
export { ValueSections } from './ValueViews';
export { createPathData, getValueRange, PATH_UNITS_PER_PIXEL } from './plot-geometry';
export { EepromSheet } from './EepromSheet';
