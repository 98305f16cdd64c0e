export { ClockStatus, StatusLine } from './StatusLine';
export { ProblemPanel } from './ProblemPanel';
export { hasSensorControls, SensorControls } from './SensorControls';
export { SerialMonitor } from './SerialMonitor';
export { SimulationPane, SerialOutputPanel, type PaneTab } from './SimulationPane';
export { SimulationSidebar } from './SimulationSidebar';
export type { ReplayScript, RunnableCircuit, RunStatus, SimulationController } from './simulation-controller';
export { useProblems, type Problems } from './useProblems';
export { useSimulationController } from './useSimulationController';
